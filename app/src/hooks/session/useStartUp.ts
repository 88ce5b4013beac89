import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { currentLanguage, followLocale } from '@/i18n';
import { session } from '@/services/session';
import { restoreAppearance } from '@/store/appearance';
import { connectServices } from '@/store/connectServices';
import { FONT_FILES } from '@/theme';

import { useSession } from '.';

/** Brings back what the device remembers. True once the first screen can be drawn. */
export function useStartUp(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const locale = useLocales()[0].languageTag;
  const { status } = useSession();
  const isReady = status !== 'starting' && (fontsLoaded || fontError !== null);

  useLayoutEffect(() => {
    followLocale(locale);
    // Screen readers choose their voice by it.
    if (Platform.OS === 'web') document.documentElement.lang = currentLanguage();
  }, [locale]);

  useEffect(() => {
    const disconnect = connectServices();
    void restoreAppearance().finally(() => void session.start());
    const foreground = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') session.refreshQuietly();
    });
    return () => {
      disconnect();
      foreground.remove();
    };
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
