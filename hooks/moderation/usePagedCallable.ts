import { useInfiniteQuery } from "@tanstack/react-query";
import type { CallableName } from "../../domain/contract";
import { MEDIA_REFRESH_MS } from "../../domain/limits";
import type { Page } from "../../domain/moderation";
import { useRefetchOnFocus } from "../useRefetchOnFocus";

/** Reads the paged callable `name` through `fetchPage`. `data` holds the items of every page. */
export function usePagedCallable<Item, Cursor>(
  name: CallableName,
  fetchPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
) {
  useRefetchOnFocus(name);
  return useInfiniteQuery<Page<Item, Cursor>, Error, Item[], [string], { cursor: Cursor | null }>({
    queryKey: [name],
    queryFn: ({ pageParam }) => fetchPage(pageParam.cursor),
    initialPageParam: { cursor: null },
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    select: ({ pages }) => pages.flatMap((page) => page.items),
    refetchInterval: MEDIA_REFRESH_MS,
  });
}
