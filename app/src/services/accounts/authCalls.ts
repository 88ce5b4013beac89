import type {
  FirstClinicInput,
  InvitePreview,
  RedeemLinkInput,
  SignInInput,
  SocialProvider,
  SocialSignInInput,
  TokenAnswer,
} from '@clinic-crm/core/accounts';
import { Refusal } from '@clinic-crm/core/problems';

import { api } from '@/services/api';
import { session } from '@/services/session';

import { deviceName } from './deviceName';

async function openSession(path: string, body: object): Promise<void> {
  const { data } = await api.post<TokenAnswer>(path, { ...body, deviceName: deviceName() });
  await session.signIn(data.token);
}

/** A link that was cut short has no code, and the form has no such field to point at. */
async function redeemLink(path: string, body: { code: string }): Promise<void> {
  if (body.code === '') throw new Refusal(400, 'link_invalid');
  await openSession(path, body);
}

export const authCalls = {
  signIn: (input: SignInInput) => openSession('/auth/login', input),
  signInSocially: (input: SocialSignInInput) => openSession('/auth/social', input),
  acceptInvite: (input: RedeemLinkInput) => redeemLink('/auth/accept-invite', input),
  resetPassword: (input: RedeemLinkInput) => redeemLink('/auth/reset-password', input),
  createFirstClinic: (input: FirstClinicInput) => redeemLink('/auth/setup', input),
  previewInvite: async (code: string) =>
    (await api.post<InvitePreview>('/auth/invite', { code })).data,
  socialProviders: async () =>
    (await api.get<{ providers: SocialProvider[] }>('/auth/providers')).data.providers,
};
