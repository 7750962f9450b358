import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { joinDetails } from '@/lib/format/joinDetails';
import { cancelDownload } from '@/lib/offline/downloadStore';
import { formatMegabytes } from '@/lib/offline/formatOfflineStatus';
import { usePackSummary } from '@/lib/offline/usePackSummary';
import { SPACING } from '@/lib/theme/tokens';

export function DownloadProgress({ phase }: { phase: 'catalog' | 'maps' }) {
  const { fraction, byteCount } = usePackSummary();
  const mapProgress = joinDetails([`${Math.round(fraction * 100)}%`, formatMegabytes(byteCount)]);
  return (
    <View>
      <ListRow
        title={phase === 'catalog' ? 'Syncing…' : 'Saving maps…'}
        subtitle={phase === 'catalog' ? 'Campgrounds first, then maps' : mapProgress}
        leading={<Icon name="download-outline" color="accent" />}
        trailing={<Button variant="text" label="Cancel" aria-label="Cancel download" onPress={cancelDownload} />}
      />
      <View style={styles.progress}>
        <ProgressBar label="Download progress" fraction={phase === 'catalog' ? 0 : fraction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg },
});
