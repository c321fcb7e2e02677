/** The only page of a paginated response. */
export function buildPage(...results: object[]) {
  return { results, next_cursor: null };
}
