import type { Bounds } from '@/lib/map/types';

export interface MapRegion {
  /** Identifies the region's pack. Regions with equal keys are equal. */
  key: string;
  styleUrl: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface PackStatus {
  key: string;
  isComplete: boolean;
  /** The downloaded share of the pack, from 0 to 1. */
  fraction: number;
  /** The size of the pack's tiles. A tile that two packs share counts in both. */
  byteCount: number;
}

export interface PackDownloadOptions {
  signal: AbortSignal;
  onProgress: (status: PackStatus) => void;
}

/** Stores regions of the basemap as packs, which the map draws with no signal. Calls must not overlap. */
export interface OfflineMaps {
  listPacks(): Promise<PackStatus[]>;
  /**
   * Starts or resumes the pack of `region`, and resolves once it is complete or `signal` has paused it. Rejects when
   * the download fails or stalls, and keeps what has arrived.
   */
  downloadPack(region: MapRegion, options: PackDownloadOptions): Promise<void>;
  deletePack(key: string): Promise<void>;
}
