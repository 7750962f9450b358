import { ActivityIndicator, Text as NativeText, StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinDetails } from '@/lib/format/joinDetails';
import type { SearchResult } from '@/lib/search/searchResults';
import { splitByMatch, type TextSegment } from '@/lib/search/splitByMatch';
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

function renderSegments(segments: TextSegment[]) {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} style={styles.match}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

export function SearchResultRow({ result, query, isLoading, onPress }: SearchResultRowProps) {
  const { colors } = useTheme();
  const { title, subtitle, icon, tone } = result;
  const titleSegments = splitByMatch(title, query);
  // A campground can match by its town alone, which the subtitle then shows in bold.
  const isTitleMatch = titleSegments.some((segment) => segment.isMatch);
  return (
    <Touchable
      aria-label={joinDetails([title, subtitle], ', ')}
      aria-busy={isLoading}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.labels}>
        <Text variant="bodyLarge">{renderSegments(titleSegments)}</Text>
        <Text variant="caption" color="textMuted">
          {isTitleMatch ? subtitle : renderSegments(splitByMatch(subtitle, query))}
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
