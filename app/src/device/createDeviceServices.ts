import { NativeOnDeviceModel } from 'kiosk-native';
import { Linking } from 'react-native';
import { systemClock } from '../services/Clock';
import type { Services } from '../services/Services';
import { archiver } from './archiver';
import { camera } from './camera';
import { createOnDeviceModel } from './createOnDeviceModel';
import { cryptoProvider } from './cryptoProvider';
import { deviceInfo } from './deviceInfo';
import { files } from './files';
import { kioskDevice } from './kioskDevice';
import { openSqlConnection } from './openSqlConnection';
import { pdfRenderer } from './pdfRenderer';
import { pickers } from './pickers';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';

type DeviceServices = Omit<Services, 'authProvider' | 'billingProvider' | 'cloudDraftEngine'>;

/** Returns every service that does not use the network. */
export function createDeviceServices(): DeviceServices {
  return {
    openSqlConnection,
    files,
    secureStorage,
    crypto: cryptoProvider,
    clock: systemClock,
    deviceInfo,
    shareSheet,
    pickers,
    browser: { openUrl: (url) => Linking.openURL(url) },
    camera,
    pdfRenderer,
    archiver,
    kioskDevice,
    onDeviceModel: createOnDeviceModel(NativeOnDeviceModel),
  };
}
