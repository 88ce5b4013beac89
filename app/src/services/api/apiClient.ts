import { DEVICE_HEADER, KEY_HEADER, type ErrorAnswer } from '@clinic-crm/core/sync';
import axios, { AxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';

import { currentLanguage } from '@/i18n';

import { ApiFailure } from './apiFailure';

const TIMEOUT_MS = 15_000;

export interface ServerConnection {
  serverUrl: string;
  token: string | null;
  deviceId: string;
}

export interface ApiClientOptions {
  /** Read once for each call; a retry goes out under the same one. */
  connection: () => ServerConnection;
  newKey: () => string;
  /** Asked after each timeout. True sends the same request again, idempotency key included. */
  shouldRetry?: (failure: ApiFailure) => Promise<boolean>;
  onFailure?: (failure: ApiFailure, connection: ServerConnection) => void;
}

/** An axios client for our server, whose calls reject with `ApiFailure`. */
export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const send = axios.getAdapter(axios.defaults.adapter);
  return axios.create({
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    adapter: async request => {
      const connection = options.connection();
      addressTo(request, connection);
      if (request.method !== 'get') request.headers.set(KEY_HEADER, options.newKey(), false);
      for (;;) {
        try {
          return await send(request);
        } catch (error) {
          if (!(error instanceof AxiosError) || axios.isCancel(error)) throw error;
          const failure = failureOf(error);
          options.onFailure?.(failure, connection);
          if (failure.kind !== 'timeout' || !(await options.shouldRetry?.(failure))) throw failure;
        }
      }
    },
  });
}

function addressTo(request: InternalAxiosRequestConfig, connection: ServerConnection): void {
  request.baseURL = connection.serverUrl;
  // The token must never follow a URL to another host.
  request.allowAbsoluteUrls = false;
  request.headers.set(DEVICE_HEADER, connection.deviceId);
  request.headers.set('accept-language', currentLanguage());
  if (connection.token !== null) request.headers.set('authorization', `Bearer ${connection.token}`);
}

function failureOf({ response, code }: Pick<AxiosError, 'response' | 'code'>): ApiFailure {
  // A connection that breaks in mid-answer leaves a response with a successful status.
  if (response && response.status >= 300) {
    return new ApiFailure('refused', response.status, readAnswer(response.data));
  }
  return new ApiFailure(code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable');
}

/** The body is text, or bytes when the call asked for a file. */
function readAnswer(body: unknown): ErrorAnswer | undefined {
  try {
    const text = typeof body === 'string' ? body : new TextDecoder().decode(body as ArrayBuffer);
    const answer = JSON.parse(text) as { error?: { code?: unknown } };
    return typeof answer.error?.code === 'string' ? (answer as ErrorAnswer) : undefined;
  } catch {
    return undefined;
  }
}
