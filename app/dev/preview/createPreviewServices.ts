import { once } from 'es-toolkit';
import { systemClock } from '../../src/services/Clock';
import type { Services } from '../../src/services/Services';
import { createFakeCamera, FAKE_CAMERA_STATES } from '../fakes/createFakeCamera';
import { createFakeDraftServices } from '../fakes/createFakeDraftServices';
import { createFakeKioskDevice } from '../fakes/createFakeKioskDevice';
import { findQueryParameter } from './findQueryParameter';
import {
  createDownloadShareSheet,
  createFileInputPickers,
  createIndexedDbFileSystem,
} from './services/browserFiles';
import { createPreviewModel } from './services/createPreviewModel';
import { createPreviewAccountServices } from './services/createPreviewAccountServices';
import { createPrintPdfRenderer } from './services/createPrintPdfRenderer';
import { createZipArchiver } from './services/createZipArchiver';
import { openWorkerSqlConnection } from './services/openWorkerSqlConnection';
import { webCryptoProvider } from './services/webCryptoProvider';

export function createPreviewServices(storageName: string): Services {
  const files = createIndexedDbFileSystem(storageName);
  const secureStorage: Services['secureStorage'] = {
    findItem: async (key) => localStorage.getItem(`${storageName}/${key}`) ?? undefined,
    setItem: async (key, value) => localStorage.setItem(`${storageName}/${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`${storageName}/${key}`),
  };
  const cameraState = FAKE_CAMERA_STATES.find((state) => state === findQueryParameter('camera'));
  return {
    openSqlConnection: once(() => openWorkerSqlConnection(storageName)),
    files,
    secureStorage,
    crypto: webCryptoProvider,
    clock: systemClock,
    deviceInfo: {
      getLocale: () => Intl.NumberFormat().resolvedOptions().locale,
      getModelName: () => 'Browser',
    },
    shareSheet: createDownloadShareSheet(files),
    pickers: createFileInputPickers(files),
    browser: { openUrl: async (url) => void window.open(url) },
    camera: createFakeCamera(files, cameraState),
    pdfRenderer: createPrintPdfRenderer(files),
    archiver: createZipArchiver(files),
    kioskDevice: createFakeKioskDevice(),
    ...createFakeDraftServices(),
    onDeviceModel: createPreviewModel(),
    ...createPreviewAccountServices(secureStorage),
  };
}
