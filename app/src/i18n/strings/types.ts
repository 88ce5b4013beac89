/** Each string in English, then in Portuguese, in i18next's syntax. */
export type Strings = Record<string, readonly [english: string, portuguese: string]>;
