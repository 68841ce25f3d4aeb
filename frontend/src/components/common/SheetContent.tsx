import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

const SheetContent = ({ title, onClose, children }: Props) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const titleRef = useScreenReaderFocus(title);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  // A tall sheet shrinks above the keyboard, and the library does not scroll to the focused input.
  const revealFocusedInput = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (Platform.OS === 'web' || contentRef.current === null) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, y + height + spacing.xl - layout.height),
          animated: false,
        })
    );
  };

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View
        ref={contentRef}
        collapsable={false}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <View style={styles.header}>
          <View ref={titleRef} accessible role="heading" aria-level={2} style={styles.title}>
            <AppText variant="heading">{title}</AppText>
          </View>
          <IconButton icon="x" label={t('actions.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </BottomSheetScrollView>
  );
};

const styles = StyleSheet.create({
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

export default SheetContent;
