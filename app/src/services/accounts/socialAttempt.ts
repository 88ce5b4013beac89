import type { SocialProvider } from '@clinic-crm/core/accounts';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { vault } from '@/services/session/vault';

import { visitProvider } from './visitProvider';

const ATTEMPT_KEY = 'social-attempt';

/** Stored, since the page or the app may be gone by the time the provider answers. */
interface SocialAttempt {
  verifier: string;
  inviteCode?: string;
}

/** Sends the member to the provider, and gives the one-time code if they come back with one. */
export async function beginSocialAttempt(
  serverUrl: string,
  provider: SocialProvider,
  inviteCode?: string
): Promise<{ code?: string } | null> {
  const attempt: SocialAttempt = { verifier: randomUUID() + randomUUID(), inviteCode };
  await vault.write(ATTEMPT_KEY, JSON.stringify(attempt));
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, attempt.verifier);
  return visitProvider(
    `${serverUrl}/auth/social/start?provider=${provider}&challenge=${challenge}`
  );
}

export async function readSocialAttempt(): Promise<SocialAttempt | null> {
  return JSON.parse((await vault.read(ATTEMPT_KEY)) ?? 'null') as SocialAttempt | null;
}

export const endSocialAttempt = () => vault.erase(ATTEMPT_KEY);
