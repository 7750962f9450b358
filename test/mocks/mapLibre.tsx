// MapLibre ships no mock. These components keep their props on host views, where tests read them and fire events.
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const cameraMethods = { easeTo: jest.fn() };
export const sourceMethods = { getClusterExpansionZoom: jest.fn(), getClusterLeaves: jest.fn() };

export function Map(props) {
  const finishLoading = useEffectEvent(() => props.onDidFinishLoadingStyle?.());
  useEffect(() => finishLoading(), []);
  // The native view parses the style JSON.
  return <View testID="map" {...props} mapStyle={JSON.parse(props.mapStyle)} />;
}

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => cameraMethods);
  return <View testID="map-camera" {...props} />;
}

export function GeoJSONSource({ ref, id, ...props }) {
  useImperativeHandle(ref, () => sourceMethods);
  return <View testID={`map-source-${id}`} {...props} />;
}

export const Layer = () => null;
export const Images = () => null;

export const OfflineManager = {
  getPacks: jest.fn(),
  createPack: jest.fn(),
  deletePack: jest.fn(),
  removeListener: jest.fn(),
};
