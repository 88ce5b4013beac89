/** The app's pages that a single-use link opens, below `/app/`. Each takes `?code=`. */
export const LINK_PAGES = {
  invite: 'invite',
  reset: 'reset-password',
  setup: 'setup',
  social: 'social',
} as const;

/** The code in a pasted link; anything else is taken for the code itself. */
export const codeIn = (text: string): string => /[?&]code=([\w-]+)/.exec(text)?.[1] ?? text;

/** Where a social sign-in that began in the phone app ends. */
export const PHONE_SOCIAL_URL = `cliniccrm://${LINK_PAGES.social}`;
