import { Image } from 'expo-image';
import { View } from 'react-native';
import { UploadProgress } from '@/components/curator/uploads/UploadProgress';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/lib/api/ApiError';
import { removeUpload } from '@/lib/curator/photos/photoUploadStore';
import type { PhotoUpload } from '@/lib/curator/photos/types';
import { isRetryable } from '@/lib/curator/uploads/isRetryable';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

export function PhotoUploadRow({ upload, onRetry }: { upload: PhotoUpload; onRetry: () => void }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <Image source={{ uri: upload.uri }} accessibilityLabel="Photo to upload" style={styles.thumbnail} />
      <View style={styles.status}>
        {upload.error ? (
          <>
            <Text role="alert" variant="support" color="error">
              {getErrorMessage(upload.error)}
            </Text>
            <Row wrap gap="xl">
              {isRetryable(upload.error) && <Button label="Try again" variant="text" onPress={onRetry} />}
              <Button label="Discard" variant="text" onPress={() => removeUpload(upload.id)} />
            </Row>
          </>
        ) : (
          <UploadProgress fraction={upload.fraction} processingLabel="Saving…" />
        )}
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { padding: SPACING.md },
  thumbnail: { backgroundColor: colors.surfaceMuted, borderRadius: RADIUS.field, height: 56, width: 56 },
  status: { flex: 1 },
}));
