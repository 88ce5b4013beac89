import { PHONE_SOCIAL_URL } from '@clinic-crm/core/accounts';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Opens the system's sign-in sheet. Null when the member closes it. */
export async function visitProvider(startUrl: string): Promise<{ code?: string } | null> {
  const result = await openAuthSessionAsync(`${startUrl}&client=phone`, PHONE_SOCIAL_URL);
  if (result.type !== 'success') return null;
  return { code: new URL(result.url).searchParams.get('code') ?? undefined };
}
