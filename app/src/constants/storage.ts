/** What the app keeps outside its SQLite copy. */
export const STORED = {
  appearance: 'appearance',
  credential: 'credential',
  deviceId: 'device-id',
  serverUrl: 'server-url',
} as const;
