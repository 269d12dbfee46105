/** The `onEndReached` handler of a list backed by an infinite query. */
export function loadNextPage(query: {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}) {
  if (query.hasNextPage && !query.isFetching) {
    query.fetchNextPage();
  }
}
