import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { DateTime } from 'luxon';

import type { Services } from '../services';

type SystemServices = Pick<Services, 'clock' | 'ids' | 'clipboard' | 'links' | 'haptics'>;

// A phone without a vibrator rejects, and the feedback is optional.
const ignoreFailure = (): void => {};

export const createSystemServices = (): SystemServices => ({
  clock: { getCurrentTime: () => DateTime.now() },
  ids: { generateId: randomUUID },
  clipboard: {
    async copyText(text) {
      const isCopied = await Clipboard.setStringAsync(text);
      if (!isCopied) throw new Error('the clipboard refused the text');
    },
  },
  links: {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
  },
  haptics: {
    playSelection: () => Haptics.selectionAsync().catch(ignoreFailure),
    playSuccess: () =>
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreFailure),
  },
});
