import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import {
  describeAmenityFilters,
  describeHookupFilter,
  describeTrailFilters,
  RESTROOM_LABEL,
} from '@/lib/filters/describeFilters';
import { DEFAULT_FILTERS, updateFilters, useFilterStore, type Filters } from '@/lib/filters/filterStore';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { FilterSection } from './FilterSection';
import { FiltersFooter } from './FiltersFooter';
import { HookupOptions } from './HookupOptions';
import { TrailLengthSlider } from './TrailLengthSlider';

/** Edits a draft of the filters. Apply saves it, and every other way of closing discards it. */
export function FiltersSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const units = useUnits();
  const appliedFilters = useFilterStore();
  const [editedFilters, setEditedFilters] = useState<Filters | null>(null);
  const draft = editedFilters ?? appliedFilters;
  const editDraft = (changes: Partial<Filters>) => setEditedFilters({ ...draft, ...changes });

  function handleClose() {
    setEditedFilters(null);
    onClose();
  }

  function handleApply() {
    updateFilters(draft);
    handleClose();
  }

  return (
    <Sheet
      title="Filters"
      isOpen={isOpen}
      onClose={handleClose}
      isContentDraggable={false}
      footer={<FiltersFooter draft={draft} onReset={() => editDraft(DEFAULT_FILTERS)} onApply={handleApply} />}
    >
      <View>
        <FilterSection id="hookups" title="Hookups" summary={describeHookupFilter(draft)}>
          <HookupOptions value={draft.hookups} onChange={(hookups) => editDraft({ hookups })} />
        </FilterSection>
        <Divider />
        <FilterSection id="trails" title="Trails" summary={describeTrailFilters(draft, units)}>
          <TrailLengthSlider
            miles={draft.minConnectedMiles}
            onChange={(minConnectedMiles) => editDraft({ minConnectedMiles })}
          />
          <Row>
            <Icon name="information-circle-outline" size={16} color="textMuted" />
            <Text variant="caption" color="textMuted" style={styles.note}>
              Lengths are estimates and count trails that connect to each other.
            </Text>
          </Row>
          <SwitchRow
            label="Paved or hard surface only"
            hint="Checks the trails that leave right from camp."
            value={draft.requiresPavedOrHard}
            onChange={(requiresPavedOrHard) => editDraft({ requiresPavedOrHard })}
          />
        </FilterSection>
        <Divider />
        <FilterSection id="amenities" title="Amenities" summary={describeAmenityFilters(draft)}>
          <SwitchRow
            label={RESTROOM_LABEL}
            hint="Wheelchair access confirmed by a curator."
            value={draft.requiresAccessibleRestroom}
            onChange={(requiresAccessibleRestroom) => editDraft({ requiresAccessibleRestroom })}
          />
        </FilterSection>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1 },
});
