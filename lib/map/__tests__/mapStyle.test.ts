import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { composeStyle } from '@/dev/browser/composeStyle';
import { buildPlaceSources } from '@/lib/nearby/buildPlaceSources';
import { buildCampground, buildTrail } from '@/test/factories/catalog';
import { buildCampgroundSources, buildSelectedPinSource } from '../sources/campgroundSources';
import { buildPositionSource } from '../sources/positionSource';
import { buildTrailSource } from '../sources/trailSource';
import { buildMapStyle } from '../style/buildMapStyle';

const campground = buildCampground();

function buildCompleteStyle(scheme) {
  return composeStyle({
    mapStyle: buildMapStyle(scheme, 'https://api.example.com'),
    sources: [
      buildTrailSource([buildTrail()], scheme),
      ...buildCampgroundSources([campground], scheme),
      buildPositionSource([-90, 44]),
      buildSelectedPinSource(campground, scheme),
      ...buildPlaceSources([campground], scheme),
    ],
  });
}

it.each(['light', 'dark'])('builds a valid %s style', (scheme) => {
  expect(validateStyleMin(buildCompleteStyle(scheme))).toEqual([]);
});

it('keeps markers out of every source that needs glyphs', () => {
  const { layers } = buildCompleteStyle('light');
  const getSourcesWith = (property) => layers.filter((layer) => layer.layout?.[property]).map((layer) => layer.source);

  const sharedSources = getSourcesWith('icon-image').filter((source) => getSourcesWith('text-field').includes(source));

  expect(sharedSources).toEqual([]);
});

it('has no numeric icon-padding, which crashes the Layer component on Android', () => {
  const { layers } = buildCompleteStyle('light');

  expect(layers.filter((layer) => typeof layer.layout?.['icon-padding'] === 'number')).toEqual([]);
});

it('draws the grid beneath every tile layer', () => {
  const sources = buildCompleteStyle('light').layers.map((layer) => layer.source);

  expect(sources.lastIndexOf('grid')).toBeLessThan(sources.indexOf('basemap'));
});
