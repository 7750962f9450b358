import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCatalogEntry } from '@/lib/catalog/catalogStore';
import type { Campground } from '@/lib/catalog/types';
import { copyText } from '@/lib/contact/copyText';
import { formatCoordinates } from '@/lib/format/coordinates';
import { showCampgroundOnMap } from '@/lib/map/mapStore';

export function LocationSection({ campground }: { campground: Campground }) {
  const coordinates = formatCoordinates(campground);
  const isOnMap = useCatalogEntry(campground.id) !== undefined;

  function handleShowOnMap() {
    showCampgroundOnMap(campground);
    router.dismissTo('/');
  }

  return (
    <Section title="Location">
      <Card layout="rows">
        <ListRow
          title={coordinates}
          subtitle="Tap to copy for your GPS"
          aria-label={`Copy coordinates ${coordinates}`}
          leading={<Icon name="location-outline" color="accent" />}
          trailing={<Icon name="copy-outline" size={18} color="textMuted" />}
          onPress={() => void copyText(coordinates, 'Coordinates copied')}
        />
        {isOnMap && (
          <ListRow
            title="Show on map"
            leading={<Icon name="map-outline" color="accent" />}
            trailing={<Chevron />}
            onPress={handleShowOnMap}
          />
        )}
      </Card>
    </Section>
  );
}
