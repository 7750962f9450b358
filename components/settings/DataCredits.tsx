import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/lib/feedback/toast';
import { useServices } from '@/lib/services/ServicesContext';

// server/data/README.md names the source and license of each bundled file.
const CREDITS = [
  {
    name: '© OpenStreetMap contributors',
    description: 'Map data and nearby places, under the Open Database License 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'Natural Earth',
    description: 'Roads, borders and shaded relief, in the public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    name: 'GeoNames',
    description: 'Towns and ZIP codes, filtered and merged, under Creative Commons Attribution 4.0',
    url: 'https://www.geonames.org',
  },
  {
    name: 'US Census Bureau',
    description: 'Small towns and counties, in the public domain',
    url: 'https://www.census.gov',
  },
  {
    name: 'MapLibre',
    description: 'Draws the maps, under open-source licenses',
    url: 'https://maplibre.org',
  },
  {
    name: 'Inter, Barlow and Noto Sans',
    description: 'Typefaces, under the SIL Open Font License 1.1',
    url: 'https://openfontlicense.org',
  },
];

export function DataCredits() {
  const { linkOpener } = useServices();
  const openLink = (url: string) =>
    void linkOpener.open(url).catch(() => showToast('Couldn’t open that link.', { tone: 'error' }));
  return (
    <Section title="Credits" titleVariant="overline">
      <Card layout="rows">
        {CREDITS.map(({ name, description, url }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={description}
            trailing={<Icon name="open-outline" size={18} color="textMuted" />}
            onPress={() => openLink(url)}
          />
        ))}
      </Card>
    </Section>
  );
}
