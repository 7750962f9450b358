import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useCatalogIndex } from '@/lib/catalog/catalogStore';
import { HOOKUPS } from '@/lib/catalog/hookups';

interface StackedCampgroundsSheetProps {
  isOpen: boolean;
  campgroundIds: string[];
  onSelect: (campgroundId: string) => void;
  onClose: () => void;
}

/** Offers the campgrounds of a cluster that no zoom separates. */
export function StackedCampgroundsSheet({ campgroundIds, onSelect, ...sheet }: StackedCampgroundsSheetProps) {
  const { entriesById } = useCatalogIndex();
  const campgrounds = campgroundIds.flatMap((id) => entriesById.get(id)?.campground ?? []);
  return (
    <Sheet title="At this spot" {...sheet}>
      <Card layout="rows">
        {campgrounds.map(({ id, name, hookup }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={HOOKUPS[hookup].label}
            leading={<IconTile icon={HOOKUPS[hookup].icon} tone={HOOKUPS[hookup].tone} />}
            trailing={<Chevron />}
            onPress={() => {
              sheet.onClose();
              onSelect(id);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
