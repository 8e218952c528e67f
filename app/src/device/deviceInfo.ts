import { Dimensions, Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { DeviceInfo } from '../services/system';

/** Android's `sw600dp` resource qualifier. */
const MIN_TABLET_WIDTH_DP = 600;

export const deviceInfo: DeviceInfo = {
  getLocale: () => getLocales()[0]?.languageTag ?? 'en-US',

  getModelName() {
    if (Platform.OS === 'ios') {
      return Platform.isPad ? 'iPad' : 'iPhone';
    }
    const { width, height } = Dimensions.get('screen');
    return Math.min(width, height) >= MIN_TABLET_WIDTH_DP ? 'Android tablet' : 'Android phone';
  },
};
