import { PHONE_SOCIAL_URL, type SocialStartInput } from '@clinic-crm/core/accounts';
import { Refusal } from '@clinic-crm/core/problems';
import { textField } from '@clinic-crm/core/schemas';
import { object, type InferType } from 'yup';

import type { Db } from '../../db/schema';
import type { Services } from '../../services';
import { pageUrl } from '../links';
import { newToken } from '../sessions';
import { ticketsIn } from '../tickets';

import type { Providers } from './providers';

export const CALLBACK_PATH = '/auth/social/callback';

/** What a provider sends back: `state` and `code`, or no code when the member declined. */
export const providerAnswerSchema = object({
  state: textField(200).required(),
  code: textField(4000),
  iss: textField(2000),
});

/** The browser's part of a social sign-in. Each step gives the address to send it to next. */
export function browserFlow({ now, publicUrl, log }: Services, providers: Providers) {
  /** One of two fixed addresses. Without a code, the app says that the sign-in failed. */
  const appUrl = ({ client }: Pick<SocialStartInput, 'client'>) =>
    client === 'phone' ? PHONE_SOCIAL_URL : pageUrl(publicUrl(), 'social');

  function giveUp(visit: SocialStartInput, error: unknown): string {
    // Only the message: the error's other fields can hold the provider's tokens.
    const reason = error instanceof Error ? error.message : 'unknown';
    log.warn({ provider: visit.provider, reason }, 'A social sign-in failed');
    return appUrl(visit);
  }

  async function start(db: Db, input: SocialStartInput): Promise<string> {
    const provider = providers.get(input.provider);
    if (!provider) throw new Refusal(404, 'not_found');
    const visit = { ...input, nonce: newToken(), pkceVerifier: newToken() };
    const { code: state } = await ticketsIn(db, now()).issue('providerVisit', visit);
    return provider
      .authorizationUrl(publicUrl() + CALLBACK_PATH, { ...visit, state })
      .catch((error: unknown) => giveUp(visit, error));
  }

  async function finish(db: Db, answer: InferType<typeof providerAnswerSchema>): Promise<string> {
    const tickets = ticketsIn(db, now());
    const { state, code, iss } = answer;
    const visit = await tickets.take('providerVisit', state);
    if (!visit) return appUrl({ client: 'web' });
    const provider = providers.get(visit.provider);
    if (!provider || !code) return appUrl(visit);

    const answerUrl = new URL(publicUrl() + CALLBACK_PATH);
    answerUrl.search = new URLSearchParams({ state, code, ...(iss && { iss }) }).toString();
    return provider.identify(answerUrl, { ...visit, state }).then(
      async identity => {
        const facts = { ...identity, provider: visit.provider, challenge: visit.challenge };
        return `${appUrl(visit)}?code=${(await tickets.issue('identity', facts)).code}`;
      },
      (error: unknown) => giveUp(visit, error)
    );
  }

  return { start, finish };
}
