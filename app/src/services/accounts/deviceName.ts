import { modelName, osName } from 'expo-device';
import { Platform } from 'react-native';

import { translate } from '@/i18n';

/** The model, never the name that its owner gave it. */
export function deviceName(): string {
  const model = Platform.OS === 'web' ? translate('auth.browser') : modelName;
  return [model, osName].filter(Boolean).join(' · ') || Platform.OS;
}
