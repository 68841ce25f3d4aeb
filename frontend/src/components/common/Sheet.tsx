import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { useTheme } from '../../styles/theme';
import { radius, spacing, TRANSITION_MS } from '../../styles/tokens';
import SheetContent from './SheetContent';
import { useSheetRegistration } from './SheetProvider';

interface Props extends PropsWithChildren {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Disables closing by a swipe or a tap outside, which could discard typed text by accident. */
  hasInput?: boolean;
}

const ANIMATION = { duration: TRANSITION_MS };

const SheetBackground = ({ style }: BottomSheetBackgroundProps) => {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
};

const OpenSheet = ({ title, onClose, hasInput = false, children }: Props) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    // The keyboard of an input on the screen would cover the sheet.
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMountedRef.current = false;
      // Otherwise the library keeps a sheet that is unmounted before its first layout.
      modal?.dismiss();
    };
  }, []);
  useSheetRegistration();
  useBackButton(onClose);

  // The library also reports the dismissal that unmounting causes, when another sheet may be open.
  const handleDismiss = () => {
    if (isMountedRef.current) onClose();
  };

  const renderBackdrop = (props: BottomSheetBackdropProps) => (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={hasInput ? 'none' : 'close'}
      style={[props.style, { backgroundColor: colors.backdrop }]}
    />
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      enablePanDownToClose={!hasInput}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      handleComponent={null}
      backgroundComponent={SheetBackground}
      backdropComponent={renderBackdrop}
      onDismiss={handleDismiss}
    >
      <SheetContent title={title} onClose={onClose}>
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
};

/**
 * A modal bottom sheet, open for as long as it is mounted. It covers the whole navigator, so it
 * hides while another screen is on top of its own, such as after a tap on a notification.
 */
const Sheet = (props: Props) => (useIsFocused() ? <OpenSheet {...props} /> : null);

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
});

export default Sheet;
