import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useCatalogStore } from '@/lib/catalog/catalogStore';
import { formatCount } from '@/lib/format/count';
import { formatMegabytes } from '@/lib/offline/formatOfflineStatus';
import { usePackSummary } from '@/lib/offline/usePackSummary';

export function DownloadRow({ onPress }: { onPress: () => void }) {
  const { isComplete, byteCount } = usePackSummary();
  const campgroundCount = useCatalogStore((state) => state.catalog?.campgrounds.length);
  const hasSaveFailed = useCatalogStore((state) => state.hasSaveFailed);
  const isReady = isComplete && campgroundCount !== undefined && !hasSaveFailed;
  const campgrounds = campgroundCount === undefined ? 'Campgrounds' : formatCount(campgroundCount, 'campground');
  return (
    <ListRow
      title="Download for offline"
      titleVariant="headline"
      titleColor="accent"
      subtitle={
        isReady
          ? `${campgrounds} and ${formatMegabytes(byteCount)} of maps saved`
          : `${campgrounds}, the overview map and the area around each bookmark`
      }
      leading={<Icon name="download-outline" color="accent" />}
      trailing={isReady && <Badge label="Ready" icon="checkmark-circle" tone="success" />}
      onPress={onPress}
    />
  );
}
