import { STRINGS } from '../strings';

const slots = text => [...new Set(text.match(/\{\{\w+/g))].sort();

test.each(Object.entries(STRINGS))('both languages of "%s" fill the same slots', (_, strings) => {
  for (const [key, [english, portuguese]] of Object.entries(strings)) {
    expect([key, slots(portuguese)]).toEqual([key, slots(english)]);
  }
});
