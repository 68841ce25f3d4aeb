import { ApplicationProvider } from '@ui-kitten/components';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { createEvaTheme, evaMapping } from '../../styles/evaTheme';
import { darkTheme, lightTheme, ThemeContext } from '../../styles/theme';

const ThemeProvider = ({ children }: PropsWithChildren) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const evaTheme = useMemo(() => createEvaTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <ApplicationProvider mapping={evaMapping} theme={evaTheme}>
        <StatusBar style="auto" />
        {children}
      </ApplicationProvider>
    </ThemeContext>
  );
};

export default ThemeProvider;
