import { createPrivateKey, type KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';

import { SettingError } from '../../settings';
import { isLocalAddress } from '../links';

type Environment = Record<string, string | undefined>;

export interface ProviderSettings {
  issuer: URL;
  clientId: string;
  clientSecret: () => Promise<string>;
  /** Added to the authorisation request. */
  parameters: Record<string, string>;
}

function readProvider(env: Environment, prefix: string, defaultIssuer: string) {
  const clientId = env[`${prefix}_CLIENT_ID`];
  if (!clientId) return undefined;

  const address = env[`${prefix}_ISSUER`] || defaultIssuer;
  if (!URL.canParse(address) || !(address.startsWith('https://') || isLocalAddress(address))) {
    throw new SettingError(`${prefix}_ISSUER must be an https:// address.`);
  }
  const need = (name: string) => {
    const value = env[`${prefix}_${name}`];
    if (!value) throw new SettingError(`${prefix}_CLIENT_ID is set, so set ${prefix}_${name} too.`);
    return value;
  };
  return { issuer: new URL(address), clientId, need };
}

export function readGoogle(env: Environment): ProviderSettings | undefined {
  const google = readProvider(env, 'GOOGLE', 'https://accounts.google.com');
  if (!google) return undefined;
  const { need, ...client } = google;
  const secret = need('CLIENT_SECRET');
  return {
    ...client,
    clientSecret: () => Promise.resolve(secret),
    // Reception desks are shared, so the browser's last Google account is often someone else's.
    parameters: { scope: 'openid email', prompt: 'select_account' },
  };
}

/** Apple's client secret is a short-lived token that we sign ourselves. */
export function readApple(env: Environment): ProviderSettings | undefined {
  const apple = readProvider(env, 'APPLE', 'https://appleid.apple.com');
  if (!apple) return undefined;
  const { need, ...client } = apple;
  const claims = { iss: need('TEAM_ID'), sub: client.clientId, aud: client.issuer.origin };
  const header = { alg: 'ES256', kid: need('KEY_ID') };
  const key = readAppleKey(need('PRIVATE_KEY'));
  return {
    ...client,
    clientSecret: () =>
      new SignJWT(claims)
        .setProtectedHeader(header)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(key),
    parameters: { scope: 'openid email', response_mode: 'form_post' },
  };
}

function readAppleKey(pem: string): KeyObject {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    throw new SettingError('APPLE_PRIVATE_KEY must be the text of the .p8 file from Apple.');
  }
}
