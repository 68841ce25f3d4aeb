import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';

import AppProviders from '../../src/components/app/AppProviders';
import { createFakeServices } from './fakeServices';

/** Renders `element` under the app's providers and resolves to the services that it received. */
export const renderWithServices = async (element, services = createFakeServices()) => {
  await renderAsync(
    <AppProviders services={services}>
      <NavigationContainer>
        <BottomSheetModalProvider>{element}</BottomSheetModalProvider>
      </NavigationContainer>
    </AppProviders>
  );
  return services;
};
