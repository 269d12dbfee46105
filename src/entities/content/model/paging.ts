import type {InfiniteData} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  totalCount: number;
}

/**
 * Joins the pages of an infinite query. An insertion between two requests
 * shifts the offsets, so items are deduplicated by id.
 */
export function mergePages<Item extends {id: string}>({
  pages,
}: InfiniteData<Page<Item>>): Page<Item> {
  const itemsById = new Map(
    pages.flatMap(page => page.items).map(item => [item.id, item]),
  );
  return {items: [...itemsById.values()], totalCount: pages[0].totalCount};
}
