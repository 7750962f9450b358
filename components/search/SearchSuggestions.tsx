import { useMemo } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { clearRecentSearches, useRecentSearchStore } from '@/lib/search/recentSearchStore';
import { buildRecentResult, buildTrailResult } from '@/lib/search/searchResults';
import type { SearchTargetOpener } from '@/lib/search/useOpenSearchTarget';
import { useResultContext } from '@/lib/search/useResultContext';
import { SearchResultList } from './SearchResultList';

const LONGEST_TRAIL_COUNT = 5;

/** What the Search screen offers before there is a query: recent searches and the catalog's longest trails. */
export function SearchSuggestions({ opener }: { opener: SearchTargetOpener }) {
  const context = useResultContext();
  const recentResults = useRecentSearchStore((state) => state.targets).flatMap(
    (target) => buildRecentResult(target, context) ?? [],
  );
  const longestTrailResults = useMemo(
    () =>
      [...context.index.reachableTrails]
        .sort((first, second) => second.lengthMiles - first.lengthMiles)
        .slice(0, LONGEST_TRAIL_COUNT)
        .map((trail) => buildTrailResult(trail, context)),
    [context],
  );

  return (
    <>
      {recentResults.length > 0 ? (
        <Section
          title="Recent"
          titleVariant="overline"
          action={
            <Button variant="text" label="Clear" aria-label="Clear recent searches" onPress={clearRecentSearches} />
          }
        >
          <SearchResultList results={recentResults} opener={opener} />
        </Section>
      ) : (
        <Section title="Where to next?">
          <Text color="textSecondary">
            Find a campground or a trail by name, or go to a town, a state or a ZIP code.
          </Text>
        </Section>
      )}
      {longestTrailResults.length > 0 && (
        <Section title="Longest trails" titleVariant="overline">
          <SearchResultList results={longestTrailResults} opener={opener} />
        </Section>
      )}
    </>
  );
}
