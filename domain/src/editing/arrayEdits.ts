export function insertItem<TItem>(items: TItem[], index: number, item: TItem): TItem[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** `toIndex` is the index of the item in the result. */
export function moveItem<TItem>(items: TItem[], fromIndex: number, toIndex: number): TItem[] {
  const result = [...items];
  const movedItems = result.splice(fromIndex, 1);
  result.splice(toIndex, 0, ...movedItems);
  return result;
}
