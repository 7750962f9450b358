import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/lib/theme/icons';
import { GUTTER, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

interface PhotoPillProps {
  label: string;
  icon?: IconName;
  side?: 'left' | 'right';
}

/** A label in a corner of Detail's header image, above the sheet that overlaps it. */
export function PhotoPill({ label, icon, side = 'right' }: PhotoPillProps) {
  return (
    <View aria-hidden style={[useStyles().pill, { [side]: GUTTER }]}>
      {icon && <Icon name={icon} size={12} color="onAccent" />}
      <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    borderRadius: RADIUS.pill,
    bottom: RADIUS.sheet + SPACING.md,
    flexDirection: 'row',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    pointerEvents: 'none',
    position: 'absolute',
  },
}));
