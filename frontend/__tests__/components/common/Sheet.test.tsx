import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard, Platform, Text, TextInput } from 'react-native';

import AppProviders from '../../../src/components/app/AppProviders';
import Sheet from '../../../src/components/common/Sheet';
import SheetProvider from '../../../src/components/common/SheetProvider';
import TextField from '../../../src/components/common/TextField';
import { useBackButton } from '../../../src/hooks/useBackButton';
import { navigationRef, Stack } from '../../../src/navigation/stack';
import { createFakeServices } from '../../support/fakeServices';

// The library's mock has no portal, which these tests are about. Its scroll view needs worklets.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

const runFrames = () => act(() => jest.advanceTimersByTimeAsync(100));
const openOtherScreen = () => act(async () => navigationRef.navigate('Results'));

const RentScreen = () => {
  const [isOpen, setIsOpen] = useState(true);
  const [text, setText] = useState('5');

  return (
    <>
      <Text>Mon dossier</Text>
      {isOpen && (
        <Sheet hasInput title="Logement" onClose={() => setIsOpen(false)}>
          <TextField
            label="Loyer"
            value={text}
            onChangeText={newText => setText(newText.replace(/\D/g, ''))}
          />
        </Sheet>
      )}
    </>
  );
};
const OtherScreen = () => <Text>Vos aides</Text>;

const renderScreen = async component => {
  await renderAsync(
    <AppProviders services={createFakeServices()}>
      <NavigationContainer ref={navigationRef}>
        <SheetProvider>
          <Stack.Navigator>
            <Stack.Screen name="Tabs" component={component} />
            <Stack.Screen name="Results" component={OtherScreen} />
          </Stack.Navigator>
        </SheetProvider>
      </NavigationContainer>
    </AppProviders>
  );
  await runFrames();
};

afterEach(() => jest.restoreAllMocks());

it('hides the screen from screen readers while it is open', async () => {
  await renderScreen(RentScreen);
  expect(screen.queryByText('Mon dossier')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Fermer' }));

  expect(screen.getByText('Mon dossier')).toBeOnTheScreen();
});

it('disappears when it is closed before its first layout', async () => {
  await renderScreen(RentScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Fermer' }));
  await runFrames();

  expect(screen.queryByText('Logement')).toBeNull();
});

it('closes the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderScreen(RentScreen);

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('hides under another screen, and returns with its text', async () => {
  await renderScreen(RentScreen);
  fireEvent.changeText(screen.getByLabelText('Loyer'), '550');

  await openOtherScreen();
  expect(screen.queryByText('Logement')).toBeNull();
  await act(async () => navigationRef.goBack());
  await runFrames();

  expect(screen.getByLabelText('Loyer')).toHaveDisplayValue('550');
});

it('gives a keystroke to its input in the first commit, and keeps it', async () => {
  await renderScreen(RentScreen);
  const renderedValues = [];
  jest.spyOn(TextInput.prototype, 'render').mockImplementation(function () {
    renderedValues.push(this.props.value);
    return null;
  });

  fireEvent.changeText(screen.getByLabelText('Loyer'), '55');

  expect(renderedValues).toEqual(['55', '55']);
});

it('restores the value when the owner of the input refuses a keystroke', async () => {
  await renderScreen(RentScreen);

  fireEvent.changeText(screen.getByLabelText('Loyer'), '5a');

  expect(screen.getByLabelText('Loyer')).toHaveDisplayValue('5');
});

it('leaves the Android back button to the screen on top', async () => {
  const onBack = jest.fn();
  const BackButtonScreen = () => useBackButton(onBack);
  const listeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove: () => {} };
  });
  await renderScreen(BackButtonScreen);
  await openOtherScreen();

  await act(async () => listeners.some(listener => listener()));

  expect(onBack).not.toHaveBeenCalled();
  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});
