import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContactSection } from '@/components/contact/ContactSection';
import { PremiumContent } from '@/components/detail/PremiumContent';
import { StatsCard } from '@/components/detail/StatsCard';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Trail } from '@/lib/catalog/types';
import { LOCKED_TRAIL_ITEMS } from '@/lib/detail/lockedItems';
import { listTrailStats } from '@/lib/detail/stats';
import { formatCount } from '@/lib/format/count';
import { useUnits } from '@/lib/preferences/preferencesStore';
import { SPACING } from '@/lib/theme/tokens';
import type { TrailOverview } from '@/lib/trails/buildTrailOverview';
import { LengthDisclaimer } from './LengthDisclaimer';
import { RouteMap } from './RouteMap';
import { TrailRow } from './TrailRow';

/** Everything on the Trail screen above its campground cards. */
export function TrailSections({ trail, overview }: { trail: Trail; overview: TrailOverview }) {
  const units = useUnits();
  const { linkedTrails, connectedMiles, entries } = overview;
  const trails = useMemo(() => [trail], [trail]);
  const campgrounds = useMemo(() => entries.map((entry) => entry.campground), [entries]);
  const hasRoute = trail.routePolylines.length > 0;

  return (
    <View style={styles.sections}>
      <View style={styles.overview}>
        <Text role="heading" variant="display">
          {trail.name}
        </Text>
        <StatsCard stats={listTrailStats(trail, connectedMiles, units)} />
        {(hasRoute || campgrounds.length > 0) && (
          <Card layout="rows">
            <RouteMap
              label={`${trail.name} and its campgrounds`}
              trails={trails}
              campgrounds={campgrounds}
              height={230}
            />
          </Card>
        )}
        {!hasRoute && (
          <Text variant="caption" color="textMuted">
            This trail’s route isn’t mapped yet.
          </Text>
        )}
        <LengthDisclaimer />
      </View>
      {linkedTrails.length > 0 && (
        <Section title="Connects to">
          <Card layout="rows">
            {linkedTrails.map((linkedTrail) => (
              <TrailRow key={linkedTrail.id} trail={linkedTrail} />
            ))}
          </Card>
        </Section>
      )}
      <PremiumContent lockedItems={LOCKED_TRAIL_ITEMS}>
        {trail.description ? (
          <Section title="About">
            <Text color="textSecondary">{trail.description}</Text>
          </Section>
        ) : null}
        <ContactSection owner={trail} />
      </PremiumContent>
      <Text role="heading" variant="title">
        {entries.length > 0 ? `${formatCount(entries.length, 'campground')} on this trail` : 'Campgrounds'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xl, paddingBottom: SPACING.md, paddingTop: SPACING.xs },
  overview: { gap: SPACING.md },
});
