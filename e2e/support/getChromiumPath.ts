import which from 'which';

const EXECUTABLE_NAMES = [
  // The headless shell opens pages about twice as fast as the full browser.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function getChromiumPath() {
  const path =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error('Chromium not found: install it on PATH, or set CHROMIUM_PATH');
  }
  return path;
}
