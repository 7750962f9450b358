import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import type { Bounds } from '@/lib/map/types';
import { toPlaceTarget } from '@/lib/search/searchResults';
import { usePlaceSearch } from '@/lib/search/usePlaceSearch';
import { MAX_QUERY_LENGTH, useSearchRequest } from '@/lib/search/useSearchRequest';
import { FLOATING_SHADOW, GUTTER, SPACING } from '@/lib/theme/tokens';

// More rows would end beneath the keyboard on a small phone.
const MAX_RESULT_COUNT = 3;

/** A search field that floats over the map picker. */
export function PlaceSearch({ onSelect }: { onSelect: (bounds: Bounds) => void }) {
  const [text, setText] = useState('');
  const request = useSearchRequest(text.trim());
  const places = usePlaceSearch(request);
  const results = places.results.slice(0, MAX_RESULT_COUNT).map(toPlaceTarget);

  function selectPlace(bounds: Bounds) {
    Keyboard.dismiss();
    setText('');
    onSelect(bounds);
  }

  return (
    <View style={styles.search}>
      <SearchField
        placeholder="Jump to a town or ZIP code"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.floating}
      />
      {results.length > 0 && (
        <Card layout="rows" style={styles.floating}>
          {results.map(({ id, name, description, bounds }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={description}
              leading={<Icon name="location-outline" color="textSecondary" />}
              onPress={() => selectPlace(bounds)}
            />
          ))}
        </Card>
      )}
      {request.isSearchable && !places.isPending && results.length === 0 && (
        <Notice message={places.isUnavailable ? 'Place search unavailable.' : 'No places match.'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACING.sm, left: GUTTER, position: 'absolute', right: GUTTER, top: SPACING.md },
  floating: { boxShadow: FLOATING_SHADOW },
});
