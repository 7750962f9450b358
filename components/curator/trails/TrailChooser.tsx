import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { describeTrail } from '@/lib/curator/trails/describeTrail';
import { useTrailPages } from '@/lib/curator/trails/queries';
import type { CuratorTrail, TrailListItem } from '@/lib/curator/trails/types';
import { formatDistance } from '@/lib/format/distance';
import { joinDetails } from '@/lib/format/joinDetails';
import type { Coordinates } from '@/lib/map/types';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { useDebouncedValue } from '@/lib/search/useDebouncedValue';
import { NewTrailForm } from './NewTrailForm';

const MAX_RESULTS = 4;
const MAX_NAME_LENGTH = 120;

interface TrailChooserProps {
  excludedIds: string[];
  near: Coordinates | null;
  onChoose: (trail: CuratorTrail) => void;
}

/** Offers the nearest trails, a search of all of them, and a form for a new one. */
export function TrailChooser({ excludedIds, near, onChoose }: TrailChooserProps) {
  const units = useUnits();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const q = useDebouncedValue(searchText.trim());
  const lat = useDebouncedValue(near?.lat);
  const lon = useDebouncedValue(near?.lon);
  const { query, trails } = useTrailPages({ q, lat, lon, limit: MAX_RESULTS + excludedIds.length });
  const results = trails.filter(({ id }) => !excludedIds.includes(id)).slice(0, MAX_RESULTS);

  function describeResult(trail: TrailListItem) {
    const distance = trail.distanceMiles !== null && `${formatDistance(trail.distanceMiles, units)} away`;
    return joinDetails([describeTrail(trail, units), distance]);
  }

  if (isCreating) {
    return <NewTrailForm initialName={searchText.trim()} onCreate={onChoose} onCancel={() => setIsCreating(false)} />;
  }
  return (
    <>
      <SearchField
        placeholder="Find a trail"
        maxLength={MAX_NAME_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      {query.isPending && <Skeleton label="Loading trails" height={64} />}
      {query.isError && (
        <Notice
          tone="error"
          message="Couldn’t load trails."
          action={{ label: 'Try again', onPress: () => void query.refetch() }}
        />
      )}
      {query.isSuccess && q !== '' && results.length === 0 && (
        <Text variant="support" color="textMuted">
          No trails match.
        </Text>
      )}
      <Card layout="rows">
        {results.map((trail) => (
          <ListRow
            key={trail.id}
            title={trail.name}
            subtitle={describeResult(trail)}
            leading={<Icon name="add-circle-outline" size={22} color="accent" />}
            aria-label={`Add ${trail.name}, ${describeResult(trail)}`}
            onPress={() => onChoose(trail)}
          />
        ))}
        <ListRow
          title="New trail"
          titleVariant="headline"
          titleColor="accent"
          leading={<Icon name="create-outline" size={22} color="accent" />}
          onPress={() => setIsCreating(true)}
        />
      </Card>
    </>
  );
}
