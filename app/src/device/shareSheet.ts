import Share from 'react-native-share';
import type { ShareSheet } from '../services/system';
import { formatFileUrl } from './filePaths';

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    const { success } = await Share.open({
      url: formatFileUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
