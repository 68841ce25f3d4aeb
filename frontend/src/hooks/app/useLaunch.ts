import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { loadCachedContent } from '../../stores/contentStore';
import { archiveUnreadableStores, loadUserStores } from '../../stores/userStores';
import { useServices } from '../useServices';

interface Launch {
  status: 'loading' | 'ready' | 'unreadable';
  retry: () => void;
  continueWithoutUnreadableData: () => void;
}

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Feather.font };

/** Loads the fonts, the user's data and the cached content behind the splash screen. */
export const useLaunch = (): Launch => {
  const { storage } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isReadable, setIsReadable] = useState<boolean | null>(null);

  useEffect(() => {
    Promise.all([loadUserStores(storage), loadCachedContent(storage)]).then(([isLoaded]) =>
      setIsReadable(isLoaded)
    );
  }, [storage]);

  const isLoading = isReadable === null || (!areFontsLoaded && fontError === null);
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  const loadedStatus = isReadable ? 'ready' : 'unreadable';
  return {
    status: isLoading ? 'loading' : loadedStatus,
    retry: () => loadUserStores(storage).then(setIsReadable),
    continueWithoutUnreadableData: () =>
      archiveUnreadableStores(storage).then(() => setIsReadable(true)),
  };
};
