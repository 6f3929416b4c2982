/** Joins the results of several queries. A document that moves between them can be in two; the last copy is kept. */
export function mergeById<Item extends { id: string }>(...lists: Item[][]): Item[] {
  return [...new Map(lists.flat().map((item) => [item.id, item])).values()];
}
