import { addRecentSearch, useRecentSearchStore } from '@/lib/search/recentSearchStore';

function addRecentIds(ids: string[]) {
  ids.forEach((id) => addRecentSearch({ type: 'campground', id }));
  return useRecentSearchStore.getState().targets.map((target) => target.id);
}

it('moves a repeated search to the top', () => {
  expect(addRecentIds(['a', 'b', 'a'])).toEqual(['a', 'b']);
});

it('keeps the 6 newest searches', () => {
  expect(addRecentIds([...'abcdefg'])).toEqual([...'gfedcb']);
});
