import { useMemo } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Campground } from '@/lib/catalog/types';
import { isSeasonCurrent, sortByNextStart, splitIntoSeasons } from '@/lib/hours/seasons';
import { useLocalTime } from '@/lib/hours/useLocalTime';
import { SeasonHoursCard } from './SeasonHoursCard';

/** The week of each season, from the current or the next one. */
export function HoursSection({ campground: { hours, timeZone } }: { campground: Campground }) {
  const localTime = useLocalTime(timeZone);
  const seasons = useMemo(() => splitIntoSeasons(hours ?? []), [hours]);
  const currentSeason = seasons.find((season) => localTime && isSeasonCurrent(season, localTime.date));
  const otherSeasons = (localTime ? sortByNextStart(seasons, localTime.date) : seasons).filter(
    (season) => season !== currentSeason,
  );
  const zoneName = localTime?.zoneName ?? 'Local time';

  return (
    <Section title="Hours">
      {seasons.length === 0 && <Notice icon="time-outline" message="Hours not listed" />}
      {currentSeason && <SeasonHoursCard season={currentSeason} zoneName={zoneName} today={localTime?.date.getDay()} />}
      {otherSeasons.map((season, index) => (
        <SeasonHoursCard key={index} season={season} zoneName={zoneName} />
      ))}
    </Section>
  );
}
