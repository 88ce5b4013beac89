/** What the app keeps outside its SQLite copy. */
export const STORED = {
  appearance: 'appearance',
  credential: 'credential',
  deviceId: 'device-id',
  leftOutColumns: 'left-out-columns',
  owedWipe: 'owed-wipe',
  ringTimes: 'ring-times',
  serverUrl: 'server-url',
} as const;
