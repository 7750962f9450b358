import { act, screen } from 'expo-router/testing-library';
import type { Feature } from 'geojson';
import type { MapCamera } from '@/lib/map/types';
import { advanceTime } from './createTestApp';
import { cameraMethods } from '../mocks/mapLibre';

export function getSourceFeatures(sourceId: string): Feature[] {
  // The last map is the top screen's, which an open sheet hides.
  return screen.getAllByTestId(`map-source-${sourceId}`, { includeHiddenElements: true }).at(-1).props.data.features;
}

export function getPinNames() {
  return getSourceFeatures('campgrounds').map((feature) => feature.properties?.name);
}

/** Returns the camera that the visible map last moved to, or else its starting camera. */
export function getMapCamera(): MapCamera {
  return cameraMethods.easeTo.mock.lastCall?.[0] ?? screen.getByTestId('map-camera').props.initialViewState;
}

/** Fires a native press on `marker`, which bubbles to the map unless the handler stops it. */
export async function pressMarker(marker) {
  const nativeEvent = { features: [marker], lngLat: marker.geometry.coordinates };
  const stopPropagation = jest.fn();
  await act(async () => {
    screen.getByTestId('map-source-campgrounds').props.onPress({ nativeEvent, stopPropagation });
  });
  if (stopPropagation.mock.calls.length === 0) await pressMap(nativeEvent.lngLat);
  await advanceTime();
}

export async function pressPin(name: string) {
  await pressMarker(getSourceFeatures('campgrounds').find((feature) => feature.properties?.name === name));
}

export async function pressMap(lngLat = [-90, 44]) {
  await act(async () => screen.getByTestId('map').props.onPress({ nativeEvent: { lngLat } }));
}

export async function panMap(camera: MapCamera) {
  act(() => screen.getByTestId('map').props.onRegionDidChange({ nativeEvent: { ...camera, userInteraction: true } }));
  await advanceTime();
}
