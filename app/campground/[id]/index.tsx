import { useLocalSearchParams } from 'expo-router';
import { CampgroundDetail } from '@/components/detail/CampgroundDetail';
import { MissingRecordScreen } from '@/components/detail/MissingRecordScreen';
import { useSavedEntry } from '@/lib/bookmarks/useSavedEntry';

export default function CampgroundScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const savedEntry = useSavedEntry(id);
  return savedEntry ? (
    <CampgroundDetail key={id} {...savedEntry} />
  ) : (
    <MissingRecordScreen key={id} kind="campground" />
  );
}
