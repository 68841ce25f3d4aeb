import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { useTheme } from '../../styles/theme';
import { MAX_CONTENT_WIDTH, radius, spacing, TRANSITION_MS } from '../../styles/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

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

/** A modal bottom sheet, open for as long as it is mounted. */
const Sheet = ({ title, onClose, hasInput = false, children }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);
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
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <View style={styles.header}>
            <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="x" label={t('actions.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    gap: spacing.lg,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  title: { flex: 1, paddingTop: spacing.md },
});

export default Sheet;
