import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import { GUTTER, SPACING } from '@/lib/theme/tokens';

const MAX_QUERY_LENGTH = 120;

/** The search field above a `PagedList`. */
export function ListSearchField(
  props: Pick<ComponentProps<typeof SearchField>, 'value' | 'onChangeText' | 'placeholder'>,
) {
  return <SearchField maxLength={MAX_QUERY_LENGTH} style={styles.field} {...props} />;
}

const styles = StyleSheet.create({
  field: { marginBottom: SPACING.xs, marginHorizontal: GUTTER, marginTop: SPACING.sm },
});
