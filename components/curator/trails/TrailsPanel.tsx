import { router } from 'expo-router';
import { useState } from 'react';
import { ListSearchField } from '@/components/curator/lists/ListSearchField';
import { PagedList } from '@/components/curator/lists/PagedList';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useTrailPages } from '@/lib/curator/trails/queries';
import { useDebouncedValue } from '@/lib/search/useDebouncedValue';
import { TrailListRow } from './TrailListRow';

const NO_TRAILS_STATE = {
  illustration: 'river',
  title: 'No trails yet',
  message: 'A campground needs at least one trail before it can be published.',
} as const;

export const NO_TRAIL_MATCH_STATE = {
  icon: 'search',
  title: 'No trails match.',
  message: 'Try another part of the name.',
} as const;

export function TrailsPanel() {
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const { query, trails } = useTrailPages({ q: debouncedText });

  return (
    <>
      <ListSearchField placeholder="Search trails" value={searchText} onChangeText={setSearchText} />
      <PagedList
        key={debouncedText}
        itemsName="trails"
        query={query}
        items={trails}
        renderRow={(trail) => <TrailListRow trail={trail} />}
        emptyState={debouncedText ? NO_TRAIL_MATCH_STATE : NO_TRAILS_STATE}
      />
      <ActionBar>
        <Button label="New trail" icon="add" onPress={() => router.push('/curator/trail/new')} />
      </ActionBar>
    </>
  );
}
