import { foldText } from '../text';

interface Person {
  name: string;
  phone: string | null;
}

/** Both duplicate rules imply equal tails, so one index on this finds every candidate. */
export const phoneTail = (phone: string): string => phone.slice(-8);

/** The same phone, or the same name with the same last 8 digits. Phones are in E.164. */
export function isDuplicate(one: Person, other: Person): boolean {
  if (one.phone === null || other.phone === null) return false;
  if (one.phone === other.phone) return true;
  return (
    phoneTail(one.phone) === phoneTail(other.phone) && foldText(one.name) === foldText(other.name)
  );
}
