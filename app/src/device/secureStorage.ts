import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../services/system';

export const secureStorage: SecureStorage = {
  async findItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials === false ? undefined : credentials.password;
  },

  async setItem(key, value) {
    // Neither option requires a passcode, which a kiosk device may not have.
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteItem(key) {
    await resetGenericPassword({ service: key });
  },
};

export async function clearSecureStorage(): Promise<void> {
  const keys = await getAllGenericPasswordServices();
  await Promise.all(keys.map((key) => secureStorage.deleteItem(key)));
}
