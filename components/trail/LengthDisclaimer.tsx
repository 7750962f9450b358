import { Text } from '@/components/ui/Text';

export function LengthDisclaimer() {
  return (
    <Text variant="caption" color="textMuted">
      Trail lengths are estimates and a guide only.
    </Text>
  );
}
