import { router } from 'expo-router';
import { useState } from 'react';
import { ButtonRow } from '@/components/curator/forms/ButtonRow';
import { ListSearchField } from '@/components/curator/lists/ListSearchField';
import { PagedList } from '@/components/curator/lists/PagedList';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useCampgroundPages } from '@/lib/curator/campgrounds/queries';
import type { CampgroundState } from '@/lib/curator/campgrounds/states';
import { useDebouncedValue } from '@/lib/search/useDebouncedValue';
import { CampgroundRow } from './CampgroundRow';
import { StateFilter } from './StateFilter';

const EMPTY_CATALOG_STATE = {
  illustration: 'lake',
  title: 'Start the catalog',
  message: 'Add the first campground, or import a spreadsheet of them as drafts.',
} as const;

const NO_MATCH_STATE = {
  icon: 'search',
  title: 'No campgrounds match.',
  message: 'Try another name, town or filter.',
} as const;

export function CampgroundsPanel() {
  const [searchText, setSearchText] = useState('');
  const [state, setState] = useState<CampgroundState>();
  const debouncedText = useDebouncedValue(searchText.trim());
  const query = useCampgroundPages({ q: debouncedText, state });
  const pages = query.data?.pages ?? [];
  const isFiltered = searchText !== '' || debouncedText !== '' || state !== undefined;
  const isCatalogEmpty = !isFiltered && !query.isPlaceholderData && pages[0]?.totalCount === 0;

  return (
    <>
      {!isCatalogEmpty && (
        <>
          <ListSearchField placeholder="Search by name or town" value={searchText} onChangeText={setSearchText} />
          <StateFilter selectedState={state} counts={pages[0]?.stateCounts} onChange={setState} />
        </>
      )}
      <PagedList
        // A new filter starts at the top of the list.
        key={`${state}:${debouncedText}`}
        itemsName="campgrounds"
        query={query}
        items={pages.flatMap((page) => page.campgrounds)}
        renderRow={(campground) => <CampgroundRow campground={campground} />}
        emptyState={isCatalogEmpty ? EMPTY_CATALOG_STATE : NO_MATCH_STATE}
      />
      <ActionBar>
        <ButtonRow>
          <Button label="Import" variant="secondary" onPress={() => router.push('/curator/import')} />
          <Button label="New campground" onPress={() => router.push('/curator/campground/new')} />
        </ButtonRow>
      </ActionBar>
    </>
  );
}
