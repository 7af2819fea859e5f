import Share from 'react-native-share';
import type { Sharing } from './documents';

export const phoneSharing: Sharing = {
  async shareFile({ path, mimeType }) {
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },

  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
