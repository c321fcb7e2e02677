type Batcher<Item> = { add(item: Item): void; cancel(): void };

/** Collects distinct items, and passes them to `processItems` `delayMs` after the first one. */
export function createBatcher<Item>(delayMs: number, processItems: (items: Item[]) => void): Batcher<Item> {
  const items = new Set<Item>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushItems(): void {
    const batch = [...items];
    items.clear();
    processItems(batch);
  }

  return {
    add(item) {
      if (items.size === 0) {
        timer = setTimeout(flushItems, delayMs);
      }
      items.add(item);
    },
    cancel() {
      clearTimeout(timer);
      items.clear();
    },
  };
}
