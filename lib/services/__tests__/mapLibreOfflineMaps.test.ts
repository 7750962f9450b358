import { buildAreaRegion } from '@/lib/offline/regions';
import { mapLibreOfflineMaps } from '@/lib/services/mapLibreOfflineMaps';
import { OfflineManager } from '@/test/mocks/mapLibre';

const region = buildAreaRegion('https://api.example.com', { lat: 43.8, lon: -90.6 });
const COMPLETE_STATUS = { state: 'complete', percentage: 100, completedTileSize: 900 };
const buildActiveStatus = (percentage: number) => ({ state: 'active', percentage, completedTileSize: 9 * percentage });

const pack = { id: 'pack-1', metadata: { key: region.key }, status: jest.fn(), resume: jest.fn(), pause: jest.fn() };

function startDownload() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const outcome = mapLibreOfflineMaps.downloadPack(region, { signal: controller.signal, onProgress }).then(
    () => 'resolved',
    () => 'rejected',
  );
  return { controller, onProgress, outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  pack.status.mockResolvedValue(COMPLETE_STATUS);
  OfflineManager.getPacks.mockResolvedValue([]);
  OfflineManager.createPack.mockResolvedValue(pack);
});

it('creates a pack from the offline style with an explicit zoom range', async () => {
  await startDownload().outcome;

  expect(OfflineManager.createPack.mock.lastCall[0]).toEqual({
    mapStyle: 'https://api.example.com/map/offline-style.json',
    bounds: [-91.3, 43.4, -89.9, 44.2],
    minZoom: 5,
    maxZoom: 12,
    metadata: { key: region.key },
  });
});

it('resumes an existing pack instead of creating another', async () => {
  OfflineManager.getPacks.mockResolvedValue([pack]);

  await startDownload().outcome;

  expect(pack.resume).toHaveBeenCalled();
  expect(OfflineManager.createPack).not.toHaveBeenCalled();
});

it('reports progress up to completion without any native event', async () => {
  pack.status.mockResolvedValueOnce(buildActiveStatus(50));
  const { onProgress } = startDownload();

  await jest.advanceTimersByTimeAsync(1000);

  expect(onProgress.mock.calls.flat()).toEqual([
    { key: region.key, isComplete: false, fraction: 0.5, byteCount: 450 },
    { key: region.key, isComplete: true, fraction: 1, byteCount: 900 },
  ]);
});

it('pauses the pack on abort', async () => {
  pack.status.mockResolvedValue(buildActiveStatus(50));
  const { controller, outcome } = startDownload();
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await outcome).toBe('resolved');
  expect(pack.pause).toHaveBeenCalled();
});

it('pauses the pack and rejects after 10 seconds without progress', async () => {
  pack.status.mockResolvedValue(buildActiveStatus(50));
  const { outcome } = startDownload();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toBe('rejected');
  expect(pack.pause).toHaveBeenCalled();
});

it('completes a download that takes longer than the timeout but keeps progressing', async () => {
  const startTime = Date.now();
  pack.status.mockImplementation(async () => {
    const percentage = 10 * Math.floor((Date.now() - startTime) / 9000);
    return percentage < 100 ? buildActiveStatus(percentage) : COMPLETE_STATUS;
  });
  const { outcome } = startDownload();

  await jest.advanceTimersByTimeAsync(100_000);

  expect(await outcome).toBe('resolved');
});

it('lists the stored packs by key', async () => {
  OfflineManager.getPacks.mockResolvedValue([pack]);

  expect(await mapLibreOfflineMaps.listPacks()).toEqual([
    { key: region.key, isComplete: true, fraction: 1, byteCount: 900 },
  ]);
});

it('deletes a pack by its native id', async () => {
  OfflineManager.getPacks.mockResolvedValue([pack]);

  await mapLibreOfflineMaps.deletePack(region.key);

  expect(OfflineManager.deletePack).toHaveBeenCalledWith('pack-1');
});
