import type { ErrorAnswer } from '@clinic-crm/core/sync';
import type { AxiosInstance } from 'axios';

import { ApiFailure } from '../api/apiFailure';

export interface SyncRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  headers?: Record<string, string>;
  body?: object;
}

export type SyncReply =
  | { kind: 'accepted'; body: unknown }
  | { kind: 'refused'; status: number; answer?: ErrorAnswer }
  | { kind: 'unreachable' | 'timeout' };

export type SyncTransport = (request: SyncRequest) => Promise<SyncReply>;

export function httpTransport(client: AxiosInstance): SyncTransport {
  return async ({ method, path, headers, body }) => {
    try {
      const { status, data } = await client.request<unknown>({
        method,
        url: path,
        headers,
        data: body,
      });
      // A Wi-Fi sign-in page answers 200 too, and must not pass for the server's acceptance.
      const isOurs = status === 204 || typeof data === 'object';
      return isOurs ? { kind: 'accepted', body: data } : { kind: 'unreachable' };
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
      const { kind, status = 0, answer } = error;
      return kind === 'refused' ? { kind, status, answer } : { kind };
    }
  };
}
