import { ListRow } from '@/components/ui/ListRow';

/** The text button in the last row of a card. */
export function TextActionRow({ label, onPress }: { label: string; onPress: () => void }) {
  return <ListRow title={label} titleVariant="headline" titleColor="accent" onPress={onPress} />;
}
