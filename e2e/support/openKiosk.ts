import { KioskPage } from '../pages/KioskPage';
import { openApp } from './openApp';

/** Opens the preview with the one form `seed`, and launches it without a PIN. */
export async function openKiosk(page, seed, queryParameters = {}) {
  const kiosk = new KioskPage(page);
  await openApp(page, { forms: [seed], ...queryParameters });
  await kiosk.launchWithoutPin();
  return kiosk;
}
