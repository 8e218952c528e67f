import { formatFileUrl, parseFileUrl, splitPath } from './filePaths';

test.each([
  ['/cache/export.csv', 'file:///cache/export.csv'],
  ['/cache/Café feedback.csv', 'file:///cache/Caf%C3%A9%20feedback.csv'],
  ['/cache/100%#1?.csv', 'file:///cache/100%25%231%3F.csv'],
])('formatFileUrl percent-encodes each segment of %s', (path, expectedUrl) => {
  expect(formatFileUrl(path)).toBe(expectedUrl);
});

test('parseFileUrl returns the decoded path', () => {
  expect(parseFileUrl('file:///cache/Caf%C3%A9%20100%25.zip')).toBe('/cache/Café 100%.zip');
});

test('splitPath splits at the last separator', () => {
  expect(splitPath('/cache/a/photo.jpg')).toEqual({ directory: '/cache/a', name: 'photo.jpg' });
});
