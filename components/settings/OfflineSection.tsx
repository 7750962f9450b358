import { useEffect } from 'react';
import { DownloadProgress } from '@/components/offline/DownloadProgress';
import { DownloadRow } from '@/components/offline/DownloadRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCatalogStore } from '@/lib/catalog/catalogStore';
import {
  CATALOG_SAVE_FAILED_MESSAGE,
  retryDownloadOnReconnect,
  startDownload,
  useDownloadStore,
} from '@/lib/offline/downloadStore';
import { useSyncAge } from '@/lib/offline/useSyncAge';
import { useServices } from '@/lib/services/ServicesContext';

export function OfflineSection() {
  const services = useServices();
  const syncAge = useSyncAge();
  const { download } = useDownloadStore();
  const hasSaveFailed = useCatalogStore((state) => state.hasSaveFailed);
  const handleDownloadPress = () => void startDownload(services);
  const tryAgain = { label: 'Try again', onPress: handleDownloadPress };
  // A visited tab stays mounted, so this also applies on other screens.
  useEffect(() => retryDownloadOnReconnect(services), [services]);

  return (
    <Section title="Offline" titleVariant="overline">
      <Card layout="rows">
        <ListRow
          title="Last synced"
          leading={<Icon name="sync-outline" color="textSecondary" />}
          trailing={
            <Text variant="support" color="textSecondary">
              {syncAge}
            </Text>
          }
        />
        {'controller' in download ? (
          <DownloadProgress phase={download.phase} />
        ) : (
          <DownloadRow onPress={handleDownloadPress} />
        )}
      </Card>
      {download.phase === 'failed' && <Notice tone="error" message={download.message} action={tryAgain} />}
      {download.phase === 'idle' && hasSaveFailed && (
        <Notice tone="error" message={CATALOG_SAVE_FAILED_MESSAGE} action={tryAgain} />
      )}
    </Section>
  );
}
