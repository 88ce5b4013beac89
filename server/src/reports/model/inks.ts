import type { Stage } from '@clinic-crm/core/model';

/** The app's light palette, for paper and spreadsheets. */
export const INK = {
  text: '#1C1650',
  muted: '#565B82',
  rule: '#DFE2F0',
  wash: '#F5F5FC',
  paper: '#FFFFFF',
  mint: '#33DDA0',
  good: '#03744C',
  bad: '#C0303A',
  blue: '#1B5FB8',
  paleBlue: '#98B7DF',
  banner: ['#1C1650', '#1A2F55', '#0D4236'],
  onBanner: '#C5C9EC',
} as const;

export const STAGE_INK: Record<Stage, string> = {
  new: INK.blue,
  negotiating: '#8A5A00',
  scheduled: '#6540C9',
  done: INK.good,
  aftercare: '#0B6C78',
  lost: INK.bad,
};
