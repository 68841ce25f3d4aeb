import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  Children,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProgressiveList } from '../../hooks/useProgressiveList';
import { useTheme } from '../../styles/theme';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';
import SaveFailureBanner from './SaveFailureBanner';

export interface ScreenFrameProps extends PropsWithChildren {
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a virtualized list, which scrolls itself with `screenContentStyle`. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

interface Props extends ScreenFrameProps {
  /** Covers the top safe area. */
  header: ReactNode;
}

/** The title and the headline: they appear before the rest of a screen is rendered. */
const FIRST_FRAME_SECTION_COUNT = 2;

/** Safe areas, scrolling and keyboard handling, shared by `Screen` and `TabScreen`. */
const ScreenFrame = ({ header, footer, isScrollable = true, scrollRef, children }: Props) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const sections = useProgressiveList(Children.toArray(children), FIRST_FRAME_SECTION_COUNT);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {header}
      <SaveFailureBanner />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
        >
          <View style={[screenContentStyle, !footer && { marginBottom: bottomInset }]}>
            {sections}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          style={[
            styles.footer,
            {
              backgroundColor: colors.background,
              borderColor: colors.surfaceTint,
              paddingBottom: bottomInset,
            },
          ]}
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[columnStyle, styles.footerContent]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
  content: { paddingTop: spacing.lg, paddingBottom: spacing.xxl, gap: spacing.xl },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingVertical: spacing.md, gap: spacing.xs },
});

export const columnStyle = styles.column;
export const screenContentStyle = [styles.column, styles.content];

export default ScreenFrame;
