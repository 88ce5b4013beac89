const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Makes text safe inside XML or HTML, in content and in double-quoted attributes. */
export const escapeMarkup = (text: string): string =>
  text.replace(/[&<>"]/g, character => ENTITIES[character] ?? character);

/** For places that cannot hold control characters in any form. Line breaks stay. */
export const withoutControls = (text: string): string =>
  text.replace(/(?!\n)[\p{Cc}\p{Cs}\ufffe\uffff]/gu, ' ');
