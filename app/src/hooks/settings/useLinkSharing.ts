import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { useAction } from '@/hooks/forms/useAction';
import { translate } from '@/i18n';

/** The server sends no mail: a link leaves through the admin's own mail app or WhatsApp. */
export function useLinkSharing(url: string, email: string, subject: string) {
  const text = encodeURIComponent(`${subject}\n${url}`);
  const copy = useAction(() => setStringAsync(url));
  // On the web, Expo's own `openURL` would replace the page, and with it a link shown only once.
  const open = useAction((address: string) => Linking.openURL(address));
  const mailbox = encodeURIComponent(email).replace('%40', '@');
  return {
    copy: () => copy.run(),
    copied: copy.result === true,
    mail: () => open.run(`mailto:${mailbox}?subject=${encodeURIComponent(subject)}&body=${text}`),
    whatsApp: () => open.run(`https://wa.me/?text=${text}`),
    failure: (copy.failure ?? open.failure) ? translate('settings.shareFailed') : undefined,
  };
}
