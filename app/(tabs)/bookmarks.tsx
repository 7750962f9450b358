import { BookmarkList } from '@/components/bookmarks/BookmarkList';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';

export default function BookmarksScreen() {
  return (
    <Screen>
      <ScreenTitle>Bookmarks</ScreenTitle>
      <BookmarkList />
    </Screen>
  );
}
