import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../styles/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import AppText from './AppText';
import ScreenFrame, { columnStyle, type ScreenFrameProps } from './ScreenFrame';

interface Props extends ScreenFrameProps {
  title: string;
  subtitle?: string;
  headerRight?: ReactNode;
}

/** The root screen of a tab, under a tinted header. */
const TabScreen = ({ title, subtitle, headerRight, ...frameProps }: Props) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const header = (
    <View style={[styles.header, { backgroundColor: colors.surfaceTint, paddingTop: insets.top }]}>
      <View style={[columnStyle, styles.row]}>
        <View style={styles.text}>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary" aria-live="polite">
              {subtitle}
            </AppText>
          )}
        </View>
        {headerRight}
      </View>
    </View>
  );

  return <ScreenFrame header={header} {...frameProps} />;
};

const styles = StyleSheet.create({
  header: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

export default TabScreen;
