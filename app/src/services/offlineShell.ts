/** A phone already holds the app's code. The web twin caches it, to open without a network. */
export const registerOfflineShell = (): void => undefined;
