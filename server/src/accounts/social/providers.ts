import type { SocialProvider } from '@clinic-crm/core/accounts';
import * as oidc from 'openid-client';

import { readApple, readGoogle, type ProviderSettings } from './providerSettings';

const TIMEOUT_SECONDS = 10;

/** What ties a provider's answer to the request that we sent it. */
export interface FlowSecrets {
  state: string;
  nonce: string;
  pkceVerifier: string;
}

export interface ProvenIdentity {
  subject: string;
  /** Kept only to be revoked when the account is deleted, as Apple requires. */
  refreshToken: string | null;
}

/** One OpenID Connect provider. Its metadata is read for each call: sign-ins are rare. */
export class Provider {
  constructor(private readonly settings: ProviderSettings) {}

  async authorizationUrl(callbackUrl: string, secrets: FlowSecrets): Promise<string> {
    const client = await this.connect();
    const pkce = client.serverMetadata().supportsPKCE() && {
      code_challenge: await oidc.calculatePKCECodeChallenge(secrets.pkceVerifier),
      code_challenge_method: 'S256',
    };
    return oidc.buildAuthorizationUrl(client, {
      ...this.settings.parameters,
      ...pkce,
      redirect_uri: callbackUrl,
      state: secrets.state,
      nonce: secrets.nonce,
    }).href;
  }

  /** Trades the code for an ID token, and checks its signature, issuer, audience, age and nonce. */
  async identify(answerUrl: URL, secrets: FlowSecrets): Promise<ProvenIdentity> {
    const client = await this.connect();
    const tokens = await oidc.authorizationCodeGrant(client, answerUrl, {
      expectedState: secrets.state,
      expectedNonce: secrets.nonce,
      pkceCodeVerifier: client.serverMetadata().supportsPKCE() ? secrets.pkceVerifier : undefined,
    });
    const subject = tokens.claims()?.sub;
    if (!subject) throw new Error('The provider named no subject.');
    return { subject, refreshToken: tokens.refresh_token ?? null };
  }

  async revoke(refreshToken: string): Promise<void> {
    await oidc.tokenRevocation(await this.connect(), refreshToken, {
      token_type_hint: 'refresh_token',
    });
  }

  private async connect(): Promise<oidc.Configuration> {
    const { issuer, clientId, clientSecret } = this.settings;
    // The settings allow plain HTTP on loopback only. The library marks the switch to make it stand out.
    // eslint-disable-next-line @typescript-eslint/no-deprecated
    const transport = issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [];
    return oidc.discovery(
      issuer,
      clientId,
      { id_token_signed_response_alg: 'RS256' },
      oidc.ClientSecretPost(await clientSecret()),
      { timeout: TIMEOUT_SECONDS, execute: [...transport, oidc.enableNonRepudiationChecks] }
    );
  }
}

export type Providers = Map<SocialProvider, Provider>;

export function configuredProviders(env: Record<string, string | undefined>): Providers {
  const all = [
    ['google', readGoogle(env)],
    ['apple', readApple(env)],
  ] as const;
  return new Map(
    all.flatMap(([name, settings]) => (settings ? [[name, new Provider(settings)]] : []))
  );
}
