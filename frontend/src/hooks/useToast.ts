import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useServices } from './useServices';

/** Returns a function that confirms an action. Errors belong in a banner, never in a toast. */
export const useToast = (): ((message: string) => void) => {
  const { haptics } = useServices();

  return message => {
    haptics.playSuccess();
    Toast.show({ type: 'success', text1: message });
    AccessibilityInfo.announceForAccessibility(message);
  };
};
