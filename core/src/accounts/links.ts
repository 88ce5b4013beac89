/** The app's pages that a single-use link opens, below `/app/`. Each takes `?code=`. */
export const LINK_PAGES = {
  invite: 'invite',
  reset: 'reset-password',
  setup: 'setup',
  social: 'social',
} as const;

/** The code in a pasted link; anything else is taken for the code itself. */
export const codeIn = (text: string): string => /[?&]code=([\w-]+)/.exec(text)?.[1] ?? text;
