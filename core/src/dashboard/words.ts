import type { Language } from '../model';

import { englishWords, type DashboardWords } from './wordsEnglish';
import { portugueseWords } from './wordsPortuguese';

export type FigureKey = keyof DashboardWords['figure'];

/** What the dashboard and the summary report call each figure, and how each is counted. */
export const DASHBOARD_WORDS: Record<Language, DashboardWords> = {
  en: englishWords,
  'pt-BR': portugueseWords,
};
