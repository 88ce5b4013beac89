/** Each message in English, then in Portuguese. `{name}` stands for a detail of the problem. */
export type Messages = Record<string, readonly [english: string, portuguese: string]>;
