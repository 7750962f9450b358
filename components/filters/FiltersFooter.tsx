import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useCatalogIndex } from '@/lib/catalog/catalogStore';
import { filterEntries } from '@/lib/filters/filterEntries';
import type { Filters } from '@/lib/filters/filterStore';
import { formatCount } from '@/lib/format/count';

interface FiltersFooterProps {
  draft: Filters;
  onReset: () => void;
  onApply: () => void;
}

/** Reset, and Apply with the live number of campgrounds that match `draft`. */
export function FiltersFooter({ draft, onReset, onApply }: FiltersFooterProps) {
  const matchCount = filterEntries(useCatalogIndex().entries, draft).length;
  return (
    <Row aria-live="polite" style={styles.footer}>
      <Button label="Reset" variant="secondary" onPress={onReset} />
      <Button label={`Apply · ${formatCount(matchCount, 'match', 'matches')}`} onPress={onApply} style={styles.apply} />
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'stretch' },
  apply: { flex: 1 },
});
