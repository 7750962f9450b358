import { openURL } from 'expo-linking';
import type { LinkOpener } from './types';

export const deviceLinkOpener: LinkOpener = {
  async open(url) {
    await openURL(url);
  },
};
