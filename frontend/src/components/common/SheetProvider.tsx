import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Counts the calling component as an open sheet while it is mounted. */
export const useSheetRegistration = (): void => {
  useEffect(() => {
    useOpenSheetCount.setState(count => count + 1);
    return () => useOpenSheetCount.setState(count => count - 1);
  }, []);
};

/** A phone ignores `aria-modal` on a View, so the screens under a sheet are hidden explicitly. */
const SheetProvider = ({ children }: PropsWithChildren) => {
  const isCovered = useOpenSheetCount(count => count > 0);

  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
};

const styles = StyleSheet.create({ screens: { flex: 1 } });

export default SheetProvider;
