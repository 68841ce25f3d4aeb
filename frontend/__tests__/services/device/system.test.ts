import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';

import { createSystemServices } from '../../../src/services/device/system';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('rejects when the clipboard refuses the text', async () => {
  Clipboard.setStringAsync.mockResolvedValue(false);

  await expect(createSystemServices().clipboard.copyText('550')).rejects.toThrow();
});

it('opens an address in the external browser', async () => {
  await createSystemServices().links.openUrl('https://www.caf.fr');

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.caf.fr');
});

it('ignores a phone that cannot vibrate', async () => {
  Haptics.selectionAsync.mockRejectedValue(new Error('unavailable'));

  await expect(createSystemServices().haptics.playSelection()).resolves.toBeUndefined();
});
