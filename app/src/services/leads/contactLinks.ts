import { digitsOf } from '@clinic-crm/core/phones';
import { Linking } from 'react-native';

export type ContactChannel = 'call' | 'whatsapp';

/** Hands the number to the phone's dialler, or to WhatsApp. */
export async function openContact(channel: ContactChannel, phone: string): Promise<void> {
  await Linking.openURL(channel === 'call' ? `tel:${phone}` : `https://wa.me/${digitsOf(phone)}`);
}
