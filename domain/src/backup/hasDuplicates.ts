export function hasDuplicates(ids: string[]): boolean {
  return new Set(ids).size < ids.length;
}
