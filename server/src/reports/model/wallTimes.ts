import type { Language } from '@clinic-crm/core/model';
import { DAY_MS, dayFromNumber, MINUTE_MS } from '@clinic-crm/core/time';

const twoDigits = (number: number) => (number < 10 ? `0${number}` : `${number}`);

/**
 * Writes wall times in the numeric form that a spreadsheet of that language reads as dates. A list
 * has many times and few days, so each day is worded once.
 */
export function wallTimeWriter(language: Language) {
  const days = new Map<number, string>();
  const day = (wall: number): string => {
    const number = Math.floor(wall / DAY_MS);
    let text = days.get(number);
    if (text === undefined) {
      const iso = dayFromNumber(number);
      text = language === 'en' ? iso : iso.split('-').reverse().join('/');
      days.set(number, text);
    }
    return text;
  };
  const moment = (wall: number): string => {
    const minutes = Math.floor((wall - Math.floor(wall / DAY_MS) * DAY_MS) / MINUTE_MS);
    return `${day(wall)} ${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
  };
  return { day, moment };
}
