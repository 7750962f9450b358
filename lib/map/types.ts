import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection } from 'geojson';

export type LngLat = [longitude: number, latitude: number];
export type Bounds = [west: number, south: number, east: number, north: number];

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface MapCamera {
  center: LngLat;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

type WithoutSource<Layer> = Layer extends { source: string } ? Omit<Layer, 'source'> : never;

/** `beforeId` draws the layer beneath a layer of an earlier source. */
export type MapLayer = WithoutSource<LayerSpecification> & { beforeId?: string };

export interface ClusterQueries {
  getClusterExpansionZoom(clusterId: number): Promise<number>;
  getClusterLeaves(clusterId: number, limit: number, offset: number): Promise<Feature[]>;
}

export interface SourcePress {
  /** The source's features within the touch area. */
  features: Feature[];
  lngLat: LngLat;
  clusters: ClusterQueries;
}

/** Memoize each source: the map serializes `data` whenever the object changes. */
export interface MapSource {
  id: string;
  data: FeatureCollection;
  layers: MapLayer[];
  clustering?: { cluster: true; clusterRadius: number; clusterMaxZoom: number };
  onPress?: (press: SourcePress) => void;
}

/** The contract of a map renderer. It draws what it is given and holds no product logic. */
export interface MapViewProps {
  label: string;
  mapStyle: StyleSpecification;
  /** Drawn above `mapStyle`, first to last. */
  sources: MapSource[];
  /** The map starts here, and moves whenever it receives a new object. */
  camera: MapCamera;
  cameraDurationMs: number;
  isInteractive: boolean;
  onCameraChange?: (camera: MapCamera, isUserGesture: boolean) => void;
  /** Called for a press that no source handles. */
  onPress?: (lngLat: LngLat) => void;
}
