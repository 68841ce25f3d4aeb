import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../styles/theme';
import { screenContentStyle } from '../common/ScreenFrame';

/** A full page without navigation, for states that replace the app or a screen. */
const CenteredPage = ({ children }: PropsWithChildren) => {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[styles.container, { paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={screenContentStyle}>{children}</View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center' } });

export default CenteredPage;
