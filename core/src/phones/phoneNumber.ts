import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

export type PhoneReading =
  | { phone: string; problem?: undefined }
  | { phone?: undefined; problem: 'required' | 'phone_no_area_code' | 'phone_invalid' };

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** Reads a phone as people type it, into E.164. Numbers without a country code are Brazilian. */
export function readPhone(typed: string): PhoneReading {
  const text = typed.normalize('NFKC');
  if (text.trim() === '') return { problem: 'required' };
  const digits = digitsOf(text);
  const hasCountryCode = /^\D*\+/.test(text);

  if (hasCountryCode && !digits.startsWith('55')) return validated(`+${digits}`);
  if (digits.startsWith('00')) return validated(digits);

  const national = nationalDigits(hasCountryCode ? digits.slice(2) : digits, hasCountryCode);
  if (/^(9\d{8}|[2-9]\d{7})$/.test(national)) return { problem: 'phone_no_area_code' };
  if (!/^[1-9]{2}\d{8,9}$/.test(national)) return { problem: 'phone_invalid' };
  // Mobiles gained a ninth digit; landlines, which start with 2 to 5, did not.
  return validated(`+55${national.replace(/^(\d\d)([6-9]\d{7})$/, '$19$2')}`);
}

function nationalDigits(digits: string, countryCodeRemoved: boolean): string {
  // 55 is also an area code, so only the length tells that it is the country's.
  const dialled = countryCodeRemoved ? digits : digits.replace(/^55(?=0?\d{10,11}$)/, '');
  return dialled.replace(/^0(\d\d)?(?=\d{10,11}$)/, '');
}

function validated(number: string): PhoneReading {
  const parsed = parsePhoneNumberFromString(number, 'BR');
  return parsed?.isValid() ? { phone: parsed.number } : { problem: 'phone_invalid' };
}

/** A lead's `phoneNormalized`. */
export const normalizedPhone = (phone: string): string => phone.slice(1).slice(-11);

/** `(11) 91234-5678` for Brazil, the international form elsewhere, and '' for no phone. */
export function formatPhone(phone: string | null): string {
  if (phone === null) return '';
  if (phone.startsWith('+55')) {
    return `(${phone.slice(3, 5)}) ${phone.slice(5, -4)}-${phone.slice(-4)}`;
  }
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
