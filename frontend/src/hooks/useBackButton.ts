import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the Android back button's action with `onBack`, unless another screen is on top. */
export const useBackButton = (onBack: () => void): void => {
  // Undefined outside a screen, where useNavigation throws.
  const navigation = useContext(NavigationContext);

  const handleBack = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
};
