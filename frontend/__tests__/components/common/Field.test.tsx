import { act } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';

import TextField from '../../../src/components/common/TextField';
import { renderWithServices } from '../../support/renderWithServices';

const renderErrors = async () => {
  await renderWithServices(
    <>
      <TextField label="Loyer" error="Indiquez un montant." />
      <TextField label="Date" error="Indiquez une date." />
    </>
  );
  await act(() => jest.advanceTimersByTimeAsync(500));
};

beforeEach(() => jest.clearAllMocks());

it('moves the screen reader to one error when several appear', async () => {
  await renderErrors();

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1);
});

it('announces the first error without moving the focus while the user is typing', async () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({});

  await renderErrors();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Indiquez un montant.']]);
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});
