const FILE_SCHEME = 'file://';

export function formatFileUrl(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function parseFileUrl(url: string): string {
  return decodeURIComponent(url.slice(FILE_SCHEME.length));
}

export function splitPath(path: string): { directory: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { directory: path.slice(0, separatorIndex), name: path.slice(separatorIndex + 1) };
}
