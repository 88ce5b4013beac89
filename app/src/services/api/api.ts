import { randomUUID } from 'expo-crypto';

import { translate } from '@/i18n';
import { showToast } from '@/utils/toast';

import { createApiClient, type ApiClientOptions } from './apiClient';
import type { ApiFailure } from './apiFailure';

type SessionBinding = Required<Pick<ApiClientOptions, 'connection' | 'onFailure'>>;

let binding: SessionBinding | undefined;

/** Tells `api` whom it speaks for, and who hears of its failures. */
export function bindApi(session: SessionBinding): void {
  binding = session;
}

/** Shows the retry toast, and says whether Retry was tapped before it left. */
export const offerRetry = ({ message }: ApiFailure) =>
  new Promise<boolean>(resolve => {
    showToast({
      tone: 'error',
      message,
      action: { label: translate('common.retry'), onPress: () => resolve(true) },
      onGone: () => resolve(false),
    });
  });

/** The client for calls that a member waits on. */
export const api = createApiClient({
  connection: () => {
    if (!binding) throw new Error('The session has not started.');
    return binding.connection();
  },
  newKey: randomUUID,
  shouldRetry: offerRetry,
  onFailure: (failure, connection) => binding?.onFailure(failure, connection),
});
