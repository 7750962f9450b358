import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { buildCampgroundResult, buildPlaceResult, buildTrailResult, toPlaceTarget } from '@/lib/search/searchResults';
import type { SearchTargetOpener } from '@/lib/search/useOpenSearchTarget';
import { useResultContext } from '@/lib/search/useResultContext';
import type { Search } from '@/lib/search/useSearch';
import { NameSearchNotice } from './NameSearchNotice';
import { SearchResultList } from './SearchResultList';

const NO_MATCH_MESSAGE = 'No campgrounds match.';
const SKELETON_ROW_HEIGHT = 44;

/** The matches for a query, grouped as Campgrounds, Trails and Places. */
export function SearchResults({ search, opener }: { search: Search; opener: SearchTargetOpener }) {
  const context = useResultContext();
  const { query, names, places, isOnline, retry } = search;
  const campgroundResults = names.campgrounds.map((campground) => buildCampgroundResult(campground, context));
  const trailResults = names.trails.map((trail) => buildTrailResult(trail, context));
  const placeResults = places.results.map(toPlaceTarget).map(buildPlaceResult);
  const hasPlacesSection = placeResults.length > 0 || places.isPending || places.isUnavailable;

  if (!names.isPending && !names.error && campgroundResults.length + trailResults.length === 0 && !hasPlacesSection) {
    // The wrapper stops the message from centering in the screen, where the keyboard would cover it.
    return (
      <View>
        <EmptyState
          icon="search"
          title={NO_MATCH_MESSAGE}
          message="Check the spelling, or try a nearby town, a state or a ZIP code."
        />
      </View>
    );
  }

  return (
    <>
      <NameSearchNotice search={search} />
      <Section title="Campgrounds" titleVariant="overline">
        {campgroundResults.length > 0 ? (
          <SearchResultList results={campgroundResults} opener={opener} query={query} collapsedNoun="campground" />
        ) : names.isPending ? (
          <Skeleton label="Searching campgrounds" height={SKELETON_ROW_HEIGHT} />
        ) : (
          <Text color="textSecondary" accessibilityLiveRegion="polite">
            {NO_MATCH_MESSAGE}
          </Text>
        )}
      </Section>
      {trailResults.length > 0 && (
        <Section title="Trails" titleVariant="overline">
          <SearchResultList results={trailResults} opener={opener} query={query} collapsedNoun="trail" />
        </Section>
      )}
      {hasPlacesSection && (
        <Section title="Places" titleVariant="overline">
          {places.isUnavailable ? (
            <Notice
              message="Place search unavailable."
              icon="location-outline"
              action={isOnline ? { label: 'Try again', onPress: retry } : undefined}
            />
          ) : places.isPending ? (
            <Skeleton label="Searching places" height={SKELETON_ROW_HEIGHT} count={2} />
          ) : (
            <SearchResultList results={placeResults} opener={opener} query={query} />
          )}
        </Section>
      )}
    </>
  );
}
