import { Stack } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SEARCH_PLACEHOLDER } from '@/components/search/SearchButton';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchSuggestions } from '@/components/search/SearchSuggestions';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SearchField } from '@/components/ui/SearchField';
import { goBack } from '@/lib/navigation/goBack';
import { useOpenSearchTarget } from '@/lib/search/useOpenSearchTarget';
import { useSearch } from '@/lib/search/useSearch';
import { MAX_QUERY_LENGTH } from '@/lib/search/useSearchRequest';
import { DURATION_MS, GUTTER, SPACING } from '@/lib/theme/tokens';

// The field takes the place of the search button, so the screen fades in instead of sliding.
const SCREEN_OPTIONS = { animation: 'fade', animationDuration: DURATION_MS.transition } as const;

export default function SearchScreen() {
  const [text, setText] = useState('');
  const search = useSearch(text.trim());
  const opener = useOpenSearchTarget();

  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Row gap="md" style={styles.header}>
        <SearchField
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          placeholder={SEARCH_PLACEHOLDER}
          value={text}
          onChangeText={setText}
          style={styles.field}
        />
        <Button variant="text" label="Cancel" onPress={goBack} />
      </Row>
      {/* The key starts the results at the top, however far the suggestions were scrolled. */}
      <ScreenScrollView key={String(search.isSearchable)} keyboardDismissMode="on-drag">
        {search.isSearchable ? (
          <SearchResults search={search} opener={opener} />
        ) : (
          <SearchSuggestions opener={opener} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  field: { flex: 1 },
});
