import type {
  FirstClinicInput,
  InvitePreview,
  RedeemLinkInput,
  SignInInput,
  SocialProvider,
  SocialSignInInput,
  TokenAnswer,
} from '@clinic-crm/core/accounts';

import { api } from '@/services/api';
import { session } from '@/services/session';

import { deviceName } from './deviceName';

async function openSession(path: string, body: object): Promise<void> {
  const { data } = await api.post<TokenAnswer>(path, { ...body, deviceName: deviceName() });
  await session.signIn(data.token);
}

export const authCalls = {
  signIn: (input: SignInInput) => openSession('/auth/login', input),
  signInSocially: (input: SocialSignInInput) => openSession('/auth/social', input),
  acceptInvite: (input: RedeemLinkInput) => openSession('/auth/accept-invite', input),
  resetPassword: (input: RedeemLinkInput) => openSession('/auth/reset-password', input),
  createFirstClinic: (input: FirstClinicInput) => openSession('/auth/setup', input),
  previewInvite: async (code: string) =>
    (await api.post<InvitePreview>('/auth/invite', { code })).data,
  socialProviders: async () =>
    (await api.get<{ providers: SocialProvider[] }>('/auth/providers')).data.providers,
};
