import { onlineManager } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { Map as MapLibreMap, type GeoJSONSource, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/map/camera';
import { MARKER_IMAGES } from '@/lib/map/markerImages';
import type { MapViewProps } from '@/lib/map/types';
import { transformMapRequest } from './browserOfflineMaps';
import { composeStyle } from './composeStyle';

// Half of MapLibre Native's 44-point hitbox, less the radius of a marker.
const HIT_RADIUS = 6;

const markerImages = Promise.all(
  Object.entries(MARKER_IMAGES).map(async ([name, assetId]) => {
    const image = new Image();
    image.src = Asset.fromModule(assetId).uri;
    await image.decode();
    return { name, image };
  }),
);

function dispatchPress(map: MapLibreMap, { point, lngLat }: MapMouseEvent, { sources, onPress }: MapViewProps): void {
  const hits = map.queryRenderedFeatures([
    [point.x - HIT_RADIUS, point.y - HIT_RADIUS],
    [point.x + HIT_RADIUS, point.y + HIT_RADIUS],
  ]);
  for (const source of [...sources].reverse()) {
    const features = hits.filter((feature) => feature.source === source.id);
    const clusters = map.getSource<GeoJSONSource>(source.id);
    if (source.onPress && clusters && features.length > 0) {
      return source.onPress({ features, lngLat: lngLat.toArray(), clusters });
    }
  }
  onPress?.(lngLat.toArray());
}

/** The map renderer in the browser preview. */
export function BrowserMapView(props: MapViewProps) {
  const { mapStyle, sources, camera, cameraDurationMs } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const drawnPartsRef = useRef<unknown[]>([]);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const { label, camera, isInteractive } = getProps();
    const map = new MapLibreMap({
      container,
      ...camera,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      validateStyle: false,
      transformRequest: transformMapRequest,
      locale: { 'Map.Title': label },
    });
    map.on('click', (event) => dispatchPress(map, event, getProps()));
    map.on('moveend', ({ originalEvent }) => {
      getProps().onCameraChange?.({ center: map.getCenter().toArray(), zoom: map.getZoom() }, Boolean(originalEvent));
    });
    // Tile and glyph requests fail offline by design, and an unhandled error event is logged.
    map.on('error', () => undefined);
    map.on('style.load', async () => {
      for (const { name, image } of await markerImages) {
        if (mapRef.current === map && !map.hasImage(name)) map.addImage(name, image);
      }
    });
    // MapLibre Native retries failed requests on reconnect, and maplibre-gl does not.
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (isOnline) map.setStyle(composeStyle(getProps()), { diff: false, validate: false });
    });
    // End-to-end tests find markers through the container's `map` property.
    Object.assign(container, { map });
    mapRef.current = map;
    return () => {
      unsubscribe();
      mapRef.current = null;
      drawnPartsRef.current = [];
      map.remove();
    };
  }, []);

  useEffect(() => {
    const parts = [mapStyle, ...sources];
    const drawnParts = drawnPartsRef.current;
    if (parts.length === drawnParts.length && parts.every((part, index) => part === drawnParts[index])) return;
    drawnPartsRef.current = parts;
    const map = mapRef.current;
    void markerImages.then(() => {
      if (map !== mapRef.current || parts !== drawnPartsRef.current) return;
      const applyStyle = () => map?.setStyle(composeStyle(getProps()), { validate: false });
      // maplibre-gl cannot diff against a style that is still being parsed.
      if (map?.style && !map.getStyle()) map.once('style.load', applyStyle);
      else applyStyle();
    });
  }, [mapStyle, sources]);

  useEffect(() => {
    mapRef.current?.easeTo({ ...camera, duration: cameraDurationMs });
  }, [camera, cameraDurationMs]);

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0, overflow: 'hidden' }} />;
}
