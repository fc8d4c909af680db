import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { errorStrings } from '@/constants/strings/errors';
import { useStores } from '@/hooks/useStores';
import { loadStartupStores } from '@/store/loadStores';

import { FailureScreen } from './FailureScreen';

const FONTS = { Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font };

/** Holds the splash screen until the fonts, the settings and the contacts have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  const loadStores = useCallback(() => {
    loadStartupStores(stores).then(
      () => setStatus('ready'),
      (error: unknown) => {
        console.error(error);
        setStatus('failed');
      },
    );
  }, [stores]);
  useEffect(loadStores, [loadStores]);

  useEffect(() => {
    if (fontError) console.error(fontError);
  }, [fontError]);

  // After a font error the app opens with the system font.
  const isSettled = status !== 'loading' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  return status === 'failed' ? (
    <FailureScreen {...errorStrings.loadFailed} onRetry={loadStores} />
  ) : (
    children
  );
}
