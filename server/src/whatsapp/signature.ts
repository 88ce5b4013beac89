import { createHmac } from 'node:crypto';

export const SIGNATURE_HEADER = 'x-hub-signature-256';

export const signatureOf = (body: Buffer | string, appSecret: string): string =>
  `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`;
