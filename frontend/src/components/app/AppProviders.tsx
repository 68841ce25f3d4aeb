import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '../../hooks/useServices';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import ThemeProvider from './ThemeProvider';
import ToastHost from './ToastHost';
import TodayProvider from './TodayProvider';

interface Props extends PropsWithChildren {
  services: Services;
}

const AppProviders = ({ services, children }: Props) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <TodayProvider>{children}</TodayProvider>
              <ToastHost />
            </ThemeProvider>
          </I18nextProvider>
        </ServicesContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default AppProviders;
