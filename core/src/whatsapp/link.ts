import { object, type InferType } from 'yup';

import type { Instant } from '../model';
import { digitsOf, readPhone } from '../phones';
import { problem, stringField, textField } from '../schemas';

/**
 * A WhatsApp id in E.164, with Brazil's ninth digit restored. WhatsApp has reached the number, so
 * one that the numbering plans do not list is kept as it came.
 */
export function phoneOfWhatsAppId(id: string): string | undefined {
  if (!/^\+?[1-9]\d{7,14}$/.test(id)) return undefined;
  const international = `+${digitsOf(id)}`;
  return readPhone(international).phone ?? international;
}

/** Also takes, with their country code, Meta's test numbers and toll-free lines. */
function readLine(typed: string) {
  const reading = readPhone(typed);
  const unlisted = /^\s*\+(?!55(?!\D*800))/.test(typed) && phoneOfWhatsAppId(digitsOf(typed));
  return reading.problem && unlisted ? { phone: unlisted, problem: undefined } : reading;
}

export const whatsAppLinkSchema = object({
  number: stringField()
    .transform((typed: unknown) =>
      typeof typed === 'string' ? (readLine(typed).phone ?? typed) : typed
    )
    .required()
    .test('phone', (value: unknown, { createError }) => {
      const code = typeof value === 'string' ? readLine(value).problem : undefined;
      return code === undefined || createError({ message: problem(code) });
    }),
  appSecret: textField(200).required(),
});
export type WhatsAppLinkFields = InferType<typeof whatsAppLinkSchema>;

/** What the admin copies into Meta's app dashboard, and how the link is doing. */
export interface WhatsAppLink {
  number: string;
  webhookPath: string;
  webhookUrl: string;
  verifyToken: string;
  lastMessageAt: Instant | null;
}
