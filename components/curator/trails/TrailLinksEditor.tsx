import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListSearchField } from '@/components/curator/lists/ListSearchField';
import { PagedList } from '@/components/curator/lists/PagedList';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import type { Trail } from '@/lib/catalog/types';
import { describeTrail } from '@/lib/curator/trails/describeTrail';
import { useTrailPages } from '@/lib/curator/trails/queries';
import type { CuratorTrail } from '@/lib/curator/trails/types';
import { useTrailLinks } from '@/lib/curator/trails/useTrailLinks';
import { useTrailsById } from '@/lib/curator/trails/useTrailsById';
import { joinDetails } from '@/lib/format/joinDetails';
import type { Coordinates } from '@/lib/map/types';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { useDebouncedValue } from '@/lib/search/useDebouncedValue';
import { GUTTER } from '@/lib/theme/tokens';
import { findConnectedTrails } from '@/lib/trails/connectedTrails';
import { decodeRoute } from '@/lib/trails/decodeRoute';
import { ConnectedLength } from './ConnectedLength';
import { NO_TRAIL_MATCH_STATE } from './TrailsPanel';

const NO_OTHER_TRAILS_STATE = {
  icon: 'git-merge-outline',
  title: 'No other trails yet',
  message: 'Add the trail that this one meets, then link them here.',
} as const;

function findRouteMiddle(trail: Trail): Coordinates | undefined {
  const points = decodeRoute(trail).flat();
  const point = points[Math.floor(points.length / 2)];
  return point && { lon: point[0], lat: point[1] };
}

export function TrailLinksEditor({ trail }: { trail: CuratorTrail }) {
  const units = useUnits();
  const { linkedIds, hasChanges, isSaving, toggleLink, saveLinks } = useTrailLinks(trail);
  const [searchText, setSearchText] = useState('');
  // Linked trails lead the list. They are regrouped only when the search changes, so that no row moves under a finger.
  const [leadingIds, setLeadingIds] = useState(linkedIds);
  const debouncedText = useDebouncedValue(searchText.trim());
  const { query, trails } = useTrailPages({ q: debouncedText, ...findRouteMiddle(trail) });
  const trailsById = useTrailsById([...trails, { ...trail, connectedTrailIds: linkedIds }]);
  const leadingTrails = debouncedText ? [] : leadingIds.flatMap((id) => trailsById.get(id) ?? []);
  const reachableIds = findConnectedTrails([trail.id], trailsById).map(({ id }) => id);

  function changeSearchText(text: string) {
    setSearchText(text);
    setLeadingIds(linkedIds);
  }

  function renderRow(candidate: Trail) {
    const isChecked = linkedIds.includes(candidate.id);
    const isIndirect = !isChecked && reachableIds.includes(candidate.id);
    return (
      <ListRow
        title={candidate.name}
        titleVariant="headline"
        subtitle={joinDetails([describeTrail(candidate, units), isIndirect && 'Counted via another trail'])}
        leading={<SelectionMark type="checkbox" isChecked={isChecked} />}
        selection={{ role: 'checkbox', isChecked }}
        onPress={() => toggleLink(candidate.id)}
      />
    );
  }

  return (
    <>
      <Text variant="support" color="textSecondary" numberOfLines={3} style={styles.introduction}>
        Choose the trails that meet {trail.name}. Links work both ways.
      </Text>
      <ListSearchField placeholder="Search trails to link" value={searchText} onChangeText={changeSearchText} />
      <PagedList
        key={debouncedText}
        itemsName="trails"
        query={query}
        items={[...leadingTrails, ...trails.filter(({ id }) => id !== trail.id)]}
        renderRow={renderRow}
        emptyState={debouncedText ? NO_TRAIL_MATCH_STATE : NO_OTHER_TRAILS_STATE}
      />
      <ActionBar>
        <ConnectedLength trailIds={[trail.id]} trailsById={trailsById} />
        <Button label="Save links" isLoading={isSaving} onPress={saveLinks} />
      </ActionBar>
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: GUTTER },
});
