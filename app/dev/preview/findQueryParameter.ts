export function findQueryParameter(name: string): string | undefined {
  return new URLSearchParams(location.search).get(name) || undefined;
}
