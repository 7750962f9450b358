import { keepPreviousData } from '@tanstack/react-query';

/** The `useInfiniteQuery` options of a list that pages by offset. Its rows stay on screen while a new search loads. */
export const OFFSET_PAGING = {
  initialPageParam: 0,
  getNextPageParam: (page: { nextOffset: number | null }) => page.nextOffset,
  placeholderData: keepPreviousData,
};
