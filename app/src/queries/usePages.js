import { useInfiniteQuery } from '@tanstack/react-query';

/** A paged list. Its `data` is the entries under `field` of all the pages loaded so far. */
export function usePages({ queryKey, field, loadPage, compare, ...options }) {
  return useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    select({ pages }) {
      // An entry can slip from one page onto the next while the list is being read.
      const entries = pages.flatMap((page) => page[field]);
      const unique = [...new Map(entries.map((entry) => [entry.id, entry])).values()];
      return compare ? unique.sort(compare) : unique;
    },
  });
}
