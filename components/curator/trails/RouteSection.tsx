import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UploadErrorNotice } from '@/components/curator/uploads/UploadErrorNotice';
import { UploadProgress } from '@/components/curator/uploads/UploadProgress';
import { RouteMap } from '@/components/trail/RouteMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Campground } from '@/lib/catalog/types';
import type { CuratorTrail } from '@/lib/curator/trails/types';
import { MAX_ROUTE_MEGABYTES, useTrailRoute } from '@/lib/curator/trails/useTrailRoute';
import { SPACING } from '@/lib/theme/tokens';
import { RouteLengthNotice } from './RouteLengthNotice';

const NO_CAMPGROUNDS: Campground[] = [];

interface RouteSectionProps {
  trail: CuratorTrail | null;
  runWithSavedTrail: (action: (savedTrail: CuratorTrail) => void) => void;
}

export function RouteSection({ trail, runWithSavedTrail }: RouteSectionProps) {
  const route = useTrailRoute();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const trails = useMemo(() => (trail ? [trail] : []), [trail]);
  const hasRoute = trail !== null && trail.routePolylines.length > 0;
  const removeButton = (
    <Button
      label="Remove"
      aria-label="Remove route"
      variant="text"
      isLoading={route.isRemoving}
      onPress={() => setIsConfirmingRemoval(true)}
    />
  );

  return (
    <Section title="Route" action={hasRoute && removeButton}>
      <Card layout="rows">
        {hasRoute && <RouteMap label="Trail route" trails={trails} campgrounds={NO_CAMPGROUNDS} />}
        {route.uploadFraction === null ? (
          <ListRow
            title={hasRoute ? 'Replace route' : 'Add a route'}
            titleVariant="headline"
            subtitle={`GPX or GeoJSON file, up to ${MAX_ROUTE_MEGABYTES} MB`}
            leading={<IconTile icon="cloud-upload-outline" tone="accent" />}
            onPress={() => runWithSavedTrail(route.chooseRouteFile)}
          />
        ) : (
          <View style={styles.progress}>
            <UploadProgress fraction={route.uploadFraction} processingLabel="Reading the route…" />
          </View>
        )}
      </Card>
      {route.uploadError && <UploadErrorNotice error={route.uploadError} onRetry={route.retryUpload} />}
      {route.routeLengthMiles !== undefined && <RouteLengthNotice routeLengthMiles={route.routeLengthMiles} />}
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        title="Remove this route?"
        message="The map will no longer draw this trail. Its length and links stay."
        confirmLabel="Remove from map"
        isDestructive
        onConfirm={() => trail && route.removeRoute(trail.id)}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: { padding: SPACING.lg },
});
