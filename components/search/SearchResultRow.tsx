import { ActivityIndicator, Text as NativeText, StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinDetails } from '@/lib/format/joinDetails';
import type { SearchResult } from '@/lib/search/searchResults';
import { splitByMatch } from '@/lib/search/splitByMatch';
import { SPACING } from '@/lib/theme/tokens';
import { TYPOGRAPHY } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';

interface SearchResultRowProps {
  result: SearchResult;
  /** The words to show in bold. */
  query: string;
  isLoading: boolean;
  onPress: () => void;
}

export function SearchResultRow({ result, query, isLoading, onPress }: SearchResultRowProps) {
  const { colors } = useTheme();
  const { title, subtitle, icon, tone } = result;
  return (
    <Touchable
      aria-label={joinDetails([title, subtitle], ', ')}
      aria-busy={isLoading}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.labels}>
        <Text variant="bodyLarge">
          {splitByMatch(title, query).map(({ text, isMatch }, index) =>
            isMatch ? (
              <NativeText key={index} style={styles.match}>
                {text}
              </NativeText>
            ) : (
              text
            ),
          )}
        </Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.sm },
  match: { fontFamily: TYPOGRAPHY.headline.fontFamily },
  labels: { flex: 1, gap: 2 },
});
