import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/tokens';

interface UploadProgressProps {
  fraction: number;
  /** Shown once the whole file is sent, while the server works on it. */
  processingLabel: string;
}

export function UploadProgress({ fraction, processingLabel }: UploadProgressProps) {
  const label = fraction < 1 ? `Uploading… ${Math.round(fraction * 100)}%` : processingLabel;
  return (
    <View style={styles.progress}>
      <Text aria-hidden variant="caption" color="textMuted">
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
});
