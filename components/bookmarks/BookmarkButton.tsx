import type { ComponentProps } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useIsBookmarked } from '@/lib/bookmarks/bookmarkStore';
import { toggleBookmark } from '@/lib/bookmarks/toggleBookmark';
import type { CatalogEntry } from '@/lib/catalog/types';

interface BookmarkButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant' | 'style'> {
  entry: CatalogEntry;
}

export function BookmarkButton({ entry, ...props }: BookmarkButtonProps) {
  const { id, name } = entry.campground;
  const isBookmarked = useIsBookmarked(id);
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'accent' : 'textSecondary'}
      label={isBookmarked ? `Remove bookmark for ${name}` : `Bookmark ${name}`}
      onPress={() => void toggleBookmark(entry)}
      {...props}
    />
  );
}
