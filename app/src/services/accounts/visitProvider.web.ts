/** The whole page goes to the provider, and the answer opens the app anew. */
export function visitProvider(startUrl: string): Promise<null> {
  window.location.assign(`${startUrl}&client=web`);
  return Promise.resolve(null);
}
