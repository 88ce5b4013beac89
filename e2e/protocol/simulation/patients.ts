import type { Random } from '../../../bench/generator/random';

const PHONES = 8;

/** Makes texts that are each unique. */
export class Patients {
  private made = 0;

  constructor(private readonly random: Random) {}

  /** Few phones, so that devices often enter the same patient. */
  phone = () => `+55119123400${10 + this.random.below(PHONES)}`;

  name = () => `Patient ${this.word()}`;

  /** Never part of another word, so that a search of the bytes finds only this one. */
  word = () => `word${++this.made}end`;
}

export const wordsIn = (value: unknown): string[] =>
  JSON.stringify(value).match(/word\d+end/g) ?? [];
