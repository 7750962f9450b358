import { useLocalSearchParams } from 'expo-router';
import { MissingRecordScreen } from '@/components/detail/MissingRecordScreen';
import { TrailDetail } from '@/components/trail/TrailDetail';
import { useCatalogIndex } from '@/lib/catalog/catalogStore';

export default function TrailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const trail = useCatalogIndex().trailsById.get(id);
  return trail ? <TrailDetail key={id} trail={trail} /> : <MissingRecordScreen key={id} kind="trail" />;
}
