import { Image, type ImageProps } from 'expo-image';
import { ILLUSTRATIONS, type IllustrationName } from '@/lib/theme/illustrations';

/** A decorative scene that covers its frame. Screen readers skip it. */
export function Illustration({
  name,
  ...props
}: { name: IllustrationName } & Pick<ImageProps, 'style' | 'contentPosition'>) {
  return <Image source={ILLUSTRATIONS[name]} accessibilityLabel="" {...props} />;
}
