import { noop } from 'es-toolkit';
import { findQueryParameter } from './findQueryParameter';
import { loadAssets } from './loadAssets';

// Each value of `data` is a separate installation. One tab at a time can open its database.
const storageName = `form-kiosk-${findQueryParameter('data') ?? 'default'}`;

void navigator.locks.request(storageName, async () => {
  document.getElementById('second-tab-message')?.remove();
  await loadAssets();
  // Skia's modules read CanvasKit when they are evaluated, so the app is imported after it loads.
  const { startPreview } = await import('./startPreview');
  await startPreview(storageName);
  // The lock is held until the tab closes.
  await new Promise(noop);
});
