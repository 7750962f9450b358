import { Camera, Images, Map, type CameraRef } from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/map/camera';
import { MARKER_IMAGES } from '@/lib/map/markerImages';
import type { MapViewProps } from '@/lib/map/types';
import { NativeMapSource } from './NativeMapSource';

/** The map renderer on a phone. */
export function NativeMapView(props: MapViewProps) {
  const { label, mapStyle, sources, camera, cameraDurationMs, isInteractive, onCameraChange, onPress } = props;
  const cameraRef = useRef<CameraRef>(null);
  // Given an object, `Map` serializes it on every render.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);
  const [initialCamera] = useState(camera);
  // Camera methods throw until the native view exists.
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded && camera !== initialCamera) cameraRef.current?.easeTo({ ...camera, duration: cameraDurationMs });
  }, [camera, cameraDurationMs, initialCamera, isLoaded]);

  return (
    <Map
      accessibilityLabel={label}
      mapStyle={styleJson}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onPress={({ nativeEvent }) => onPress?.(nativeEvent.lngLat)}
      onRegionDidChange={({ nativeEvent: { center, zoom, userInteraction } }) => {
        if (isLoaded) onCameraChange?.({ center, zoom }, userInteraction);
      }}
    >
      <Camera ref={cameraRef} initialViewState={initialCamera} minZoom={MIN_ZOOM} maxZoom={MAX_ZOOM} />
      <Images images={MARKER_IMAGES} />
      {sources.map((source) => (
        <NativeMapSource key={source.id} source={source} />
      ))}
    </Map>
  );
}
