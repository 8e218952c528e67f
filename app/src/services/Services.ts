import type { AuthProvider, BillingProvider } from './account';
import type { Archiver } from './Archiver';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { DraftEngine, OnDeviceModel } from './DraftEngine';
import type { FileSystem } from './FileSystem';
import type { KioskDevice } from './KioskDevice';
import type { SqlConnection } from './SqlConnection';
import type {
  CryptoProvider,
  DeviceInfo,
  PdfRenderer,
  Pickers,
  SecureStorage,
  ShareSheet,
  SystemBrowser,
} from './system';

/** Every dependency on the platform or the network. Each entry point passes one to `App`. */
export interface Services {
  /** Opens the database file, and creates it if it is absent. */
  openSqlConnection(): Promise<SqlConnection>;
  files: FileSystem;
  secureStorage: SecureStorage;
  crypto: CryptoProvider;
  clock: Clock;
  deviceInfo: DeviceInfo;
  shareSheet: ShareSheet;
  pickers: Pickers;
  browser: SystemBrowser;
  camera: Camera;
  pdfRenderer: PdfRenderer;
  archiver: Archiver;
  kioskDevice: KioskDevice;
  onDeviceModel: OnDeviceModel;
  cloudDraftEngine: DraftEngine;
  authProvider: AuthProvider;
  billingProvider: BillingProvider;
}
