import AsyncStorage from '@react-native-async-storage/async-storage';

import { STORED } from '@/constants/storage';
import { APPEARANCES, type Appearance } from '@/theme';

import { store } from '.';
import { appearanceChosen } from './slices/appearanceSlice';

export async function restoreAppearance(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORED.appearance);
  store.dispatch(appearanceChosen(APPEARANCES.find(option => option === stored) ?? 'system'));
}

export async function chooseAppearance(appearance: Appearance): Promise<void> {
  store.dispatch(appearanceChosen(appearance));
  await AsyncStorage.setItem(STORED.appearance, appearance);
}
