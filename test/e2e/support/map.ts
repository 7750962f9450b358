import { expect, type Page } from '@playwright/test';

const getMapContainer = (page: Page) => page.locator('.maplibregl-map').first();

/** Waits until every map on the page has stopped moving and loading. */
export async function waitForMaps(page: Page) {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('.maplibregl-map')].every(
      ({ map }) => map.getStyle() && map.loaded() && !map.isMoving(),
    ),
  );
}

export async function getMapCamera(page: Page) {
  await waitForMaps(page);
  return getMapContainer(page).evaluate(({ map }) => ({ center: map.getCenter().toArray(), zoom: map.getZoom() }));
}

export async function jumpMapTo(page: Page, center: [number, number], zoom: number) {
  await getMapContainer(page).evaluate(({ map }, camera) => void map.jumpTo(camera), { center, zoom });
  await waitForMaps(page);
}

/** Returns the clusters and pins that the Map tab draws, nearest to the center of the map first. */
export async function getMarkers(page: Page) {
  await getMapContainer(page).waitFor();
  await waitForMaps(page);
  return getMapContainer(page).evaluate(({ map }) => {
    const center = map.project(map.getCenter());
    return map
      .queryRenderedFeatures({ layers: ['campground-clusters', 'campground-pins'] })
      .map(({ geometry, properties }) => ({ point: map.project(geometry.coordinates), properties }))
      .sort((first, second) => first.point.dist(center) - second.point.dist(center))
      .map(({ point: { x, y }, properties }) => ({ x, y, name: properties.name, count: properties.point_count ?? 1 }));
  });
}

/** Waits for a marker that satisfies `isMatch`, and clicks it. */
export async function clickMarker(page: Page, isMatch: (marker) => boolean) {
  let marker;
  await expect.poll(async () => (marker = (await getMarkers(page)).find(isMatch))).toBeDefined();
  await page.mouse.click(marker.x, marker.y);
  return marker;
}
