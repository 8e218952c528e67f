import releaseSettings from '../../release.json';

// React Native's URL class accepts invalid input, so it cannot validate the setting.
const HTTPS_URL_PATTERN = /^https:\/\/[a-z\d.-]+(:\d+)?(\/[^\s?#]*)?$/i;

/** Returns `serverUrl` from app/release.json. Throws unless it is an HTTPS URL. */
export function getReleaseServerUrl(settings: { serverUrl: string } = releaseSettings): string {
  const serverUrl = settings.serverUrl.trim();
  if (!HTTPS_URL_PATTERN.test(serverUrl)) {
    throw new Error(`Expected an HTTPS URL in app/release.json: serverUrl=${serverUrl}`);
  }
  return serverUrl;
}
