import { Text } from '@/components/ui/Text';
import { MAP_ATTRIBUTION } from '@/lib/map/style/buildMapStyle';
import { createThemedStyles } from '@/lib/theme/useTheme';

export function MapAttribution() {
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1} style={useStyles().attribution}>
      {MAP_ATTRIBUTION}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  attribution: {
    alignSelf: 'flex-start',
    backgroundColor: `${colors.surface}CC`,
    borderRadius: 4,
    fontSize: 9,
    lineHeight: 13,
    paddingHorizontal: 4,
  },
}));
