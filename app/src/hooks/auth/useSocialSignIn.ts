import { signInBody, type SignInInput, type SocialProvider } from '@clinic-crm/core/accounts';
import { Refusal, type ProblemCode } from '@clinic-crm/core/problems';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServerForm } from '@/hooks/forms/useServerForm';
import { useScreenNavigation } from '@/hooks/navigation';
import { useSession } from '@/hooks/session';
import { authCalls } from '@/services/accounts/authCalls';
import {
  beginSocialAttempt,
  endSocialAttempt,
  readSocialAttempt,
} from '@/services/accounts/socialAttempt';
import { ApiFailure, describeError } from '@/services/api';
import { showToast } from '@/utils/toast';

/** The providers that this server has keys for, and the way to each. */
export function useSocialProviders(inviteCode?: string) {
  const { serverUrl } = useSession();
  const navigation = useScreenNavigation();
  const { data: providers = [] } = useQuery({
    queryKey: ['socialProviders', serverUrl],
    queryFn: authCalls.socialProviders,
    enabled: serverUrl !== '',
  });
  const { mutate: begin, isPending: busy } = useMutation({
    mutationFn: (provider: SocialProvider) => beginSocialAttempt(serverUrl, provider, inviteCode),
    onSuccess: answer => {
      if (answer) navigation.navigate('SocialSignIn', answer);
    },
    onError: error => showToast({ tone: 'error', message: describeError(error) }),
  });
  return { providers, begin, busy };
}

async function finish(code: string | undefined, proof?: SignInInput): Promise<void> {
  const attempt = await readSocialAttempt();
  if (!code || !attempt) throw new Refusal(400, 'social_failed');
  await authCalls.signInSocially({ code, ...attempt, ...proof });
  await endSocialAttempt();
}

const UNLINKED: ProblemCode = 'identity_unlinked';

/** Trades the provider's answer for a session, asking for a password if the identity is new. */
export function useSocialReturn(code: string | undefined) {
  const { mutate: tryAlone, error } = useMutation({ mutationFn: () => finish(code) });
  useEffect(() => tryAlone(), [tryAlone, code]);
  const form = useServerForm(signInBody, { email: '', password: '' }, proof => finish(code, proof));
  return {
    needsProof: error instanceof ApiFailure && error.code === UNLINKED,
    failure: error ? describeError(error) : undefined,
    form,
  };
}
