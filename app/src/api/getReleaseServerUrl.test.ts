import { getReleaseServerUrl } from './getReleaseServerUrl';

test('app/release.json holds an HTTPS URL', () => {
  expect(getReleaseServerUrl()).toMatch(/^https:\/\//);
});

test.each(['https://api.example.com', 'https://example.com:8443/kiosk/'])(
  '%s is accepted',
  (serverUrl) => {
    expect(getReleaseServerUrl({ serverUrl })).toBe(serverUrl);
  },
);

test.each(['', 'http://api.example.com', 'api.example.com', 'https://', 'https://example.com?a=1'])(
  '%j is rejected',
  (serverUrl) => {
    expect(() => getReleaseServerUrl({ serverUrl })).toThrow('Expected an HTTPS URL');
  },
);
