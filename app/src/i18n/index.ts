import { languageOf, TERMS } from '@clinic-crm/core/labels';
import type { Language } from '@clinic-crm/core/model';
import { createInstance, type ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { STRINGS } from './strings';
import type { Strings } from './strings/types';

type EnglishOf<S extends Strings> = { [Key in keyof S]: S[Key][0] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Area in keyof typeof STRINGS]: EnglishOf<(typeof STRINGS)[Area]> };
    };
  }
}

export type WordKey = ParseKeys;

const mapValues = <From, To>(record: Record<string, From>, change: (value: From) => To) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

const resourcesAt = (position: 0 | 1) => ({
  translation: mapValues<Strings, object>(STRINGS, area => mapValues(area, pair => pair[position])),
});

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: resourcesAt(0), 'pt-BR': resourcesAt(1) },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

export const translate = i18n.t.bind(i18n);

export const currentLanguage = (): Language => languageOf(i18n.language);

/** Speaks the nearer of our two languages to a locale such as "pt-PT". */
export function followLocale(locale: string | undefined): void {
  const language = languageOf(locale);
  if (language !== currentLanguage()) void i18n.changeLanguage(language);
}

export function useWords() {
  const { t } = useTranslation(undefined, { i18n });
  const language = currentLanguage();
  return { t, language, terms: TERMS[language] };
}
