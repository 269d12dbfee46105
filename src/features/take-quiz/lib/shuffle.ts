/** Returns a uniformly shuffled copy of `items`. */
export function shuffle<Item>(items: readonly Item[]): Item[] {
  const shuffled: Item[] = [];
  items.forEach((item, index) => {
    shuffled.splice(Math.floor(Math.random() * (index + 1)), 0, item);
  });
  return shuffled;
}
