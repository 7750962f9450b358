import { NativeMapView } from '@/components/map/NativeMapView';
import { deviceLinkOpener } from '@/lib/services/deviceLinkOpener';
import { deviceUploader } from '@/lib/services/deviceUploader';
import { filePhotoCache } from '@/lib/services/filePhotoCache';
import { mapLibreOfflineMaps } from '@/lib/services/mapLibreOfflineMaps';
import { secureTokenStorage } from '@/lib/services/secureTokenStorage';
import type { Services } from '@/lib/services/types';

export function createDeviceServices(options: Pick<Services, 'apiBaseUrl' | 'entitlements'>): Services {
  return {
    ...options,
    fetch,
    MapView: NativeMapView,
    offlineMaps: mapLibreOfflineMaps,
    photoCache: filePhotoCache,
    tokenStorage: secureTokenStorage,
    linkOpener: deviceLinkOpener,
    uploader: deviceUploader,
  };
}
