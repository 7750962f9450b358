import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/format/joinDetails';
import { formatDayRange, formatInterval, formatSeason } from '@/lib/hours/formatHours';
import { groupWeek, type DayGroup } from '@/lib/hours/groupWeek';
import type { Season } from '@/lib/hours/seasons';
import { useClockFormat } from '@/lib/hours/useClockFormat';
import { SPACING } from '@/lib/theme/tokens';

interface SeasonHoursCardProps {
  season: Season;
  zoneName: string;
  /** The campground's current day of the week. Set only for the current season. */
  today?: number;
}

export function SeasonHoursCard({ season, zoneName, today }: SeasonHoursCardProps) {
  const dates = season.ranges.map(({ start, end }) => formatSeason(start, end)).join(', ');
  return (
    <Card layout="rows">
      {groupWeek(season.hours, today).map((group) => (
        <DayGroupRow key={group.days[0]} group={group} includesToday={group.days[0] === today} />
      ))}
      <Row style={styles.footer}>
        <Icon name="calendar-outline" size={16} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.footerText}>
          {joinDetails([dates ? `Season ${dates}` : 'Year-round', zoneName])}
        </Text>
      </Row>
    </Card>
  );
}

function DayGroupRow({ group: { days, intervals }, includesToday }: { group: DayGroup; includesToday: boolean }) {
  const clockFormat = useClockFormat();
  const textProps = includesToday ? ({ variant: 'bodyStrong' } as const) : ({ color: 'textSecondary' } as const);
  const times = intervals.length > 0 ? intervals.map((interval) => formatInterval(interval, clockFormat)) : ['Closed'];
  return (
    <Row wrap accessible style={styles.row}>
      <Text {...textProps} style={styles.days}>
        {joinDetails([includesToday && days.length === 1 && 'Today', formatDayRange(days)], ', ')}
      </Text>
      <View style={styles.times}>
        {times.map((time, index) => (
          <Text key={index} {...textProps} align="right">
            {time}
          </Text>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 15,
  },
  days: { flexShrink: 1 },
  times: { flexShrink: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: 15 },
  footerText: { flex: 1 },
});
