import { CampgroundList } from '@/components/campground/CampgroundList';
import { BrowseHeader } from '@/components/filters/BrowseHeader';
import { Screen } from '@/components/ui/Screen';

export default function ListScreen() {
  return (
    <Screen>
      <BrowseHeader />
      <CampgroundList />
    </Screen>
  );
}
