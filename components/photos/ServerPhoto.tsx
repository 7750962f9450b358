import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { usePhoto, type PhotoSource } from '@/lib/photos/usePhoto';
import { DURATION_MS } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

interface ServerPhotoProps extends PhotoSource {
  /** Sets the size. The photo is cropped to fill it. */
  style?: StyleProp<ViewStyle>;
}

/** A photo from the server, with a placeholder while it loads and when it fails. Its parent control carries the label. */
export function ServerPhoto({ style, ...source }: ServerPhotoProps) {
  const styles = useStyles();
  const { data: uri, isError } = usePhoto(source);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={source.photoId}
          cachePolicy="memory"
          transition={DURATION_MS.transition}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isError ? 'cloud-offline-outline' : 'image-outline'} size={24} color="textMuted" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', backgroundColor: colors.surfaceMuted, justifyContent: 'center', overflow: 'hidden' },
}));
