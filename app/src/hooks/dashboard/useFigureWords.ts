import {
  DASHBOARD_WORDS,
  formatCount,
  formatDuration,
  formatRate,
  namesFor,
} from '@clinic-crm/core/dashboard';
import { useMemo } from 'react';

import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';

/** The app's words, with the figures' own and their formats in the member's language. */
export function useFigureWords() {
  const appWords = useWords();
  const { language } = appWords;
  return {
    ...appWords,
    words: DASHBOARD_WORDS[language],
    count: (value: number) => formatCount(value, language),
    rate: (value: number | null) => formatRate(value, language),
    duration: (ms: number | null) => formatDuration(ms, language),
    /** For a string with plural forms and a `{{total}}`. Zero is plural in Brazilian usage too. */
    plural: (value: number) => ({
      count: value === 1 ? 1 : 2,
      total: formatCount(value, language),
    }),
  };
}

export function useRowNames() {
  const { members, exams } = useDirectory();
  const { language } = useWords();
  return useMemo(() => namesFor({ members, exams }, language), [members, exams, language]);
}
