/** A browser lets only one tab open the copy. */
export class OpenInOtherTab extends Error {
  /** @param released Resolves once that tab has closed. */
  constructor(readonly released: Promise<void>) {
    super('The copy is open in another tab.');
  }
}
