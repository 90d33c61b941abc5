export interface Table<Item> {
  /** As they are stored. */
  rows(): string[];
  at(position: number): Item;
}

/** Rows kept in one string, which is split on first use. Each is decoded once, when it is read. */
export function lazyTable<Item>(
  text: string,
  separator: string,
  decode: (row: string) => Item,
): Table<Item> {
  let split: string[] | undefined;
  const rows = (): string[] => (split ??= text.split(separator));
  const decoded = new Map<number, Item>();
  return {
    rows,
    at(position) {
      let item = decoded.get(position);
      if (item === undefined) {
        item = decode(rows()[position] ?? '');
        decoded.set(position, item);
      }
      return item;
    },
  };
}
