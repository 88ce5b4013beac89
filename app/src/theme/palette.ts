import type { Stage } from '@clinic-crm/core/model';

export interface Palette {
  isDark: boolean;
  gradient: readonly [string, string, string];
  panel: string;
  border: string;
  /** The ground of inputs, chips and round buttons. */
  control: string;
  sheet: string;
  /** Opaque, for what floats over other content: a dragged card, a toast. */
  raised: string;
  scrim: string;
  text: string;
  muted: string;
  button: string;
  onButton: string;
  accent: string;
  info: string;
  softInfo: string;
  warning: string;
  danger: string;
  /** The unfilled part of a ring or a bar. */
  track: string;
  shadow: string;
  floatingShadow: string;
  stage: Record<Stage, string>;
}

const button = { button: '#33DDA0', onButton: '#0D3D3A' };

const lightHues = { accent: '#03744C', info: '#1B5FB8', warning: '#8A5A00', danger: '#C0303A' };
const darkHues = { accent: '#33DDA0', info: '#8EC5FF', warning: '#FFD147', danger: '#FFA3A3' };

const stageColors = (hues: typeof lightHues, scheduled: string, aftercare: string) => ({
  new: hues.info,
  negotiating: hues.warning,
  scheduled,
  done: hues.accent,
  aftercare,
  lost: hues.danger,
});

export const lightPalette: Palette = {
  ...button,
  ...lightHues,
  isDark: false,
  gradient: ['#F1F0FB', '#F2F6FB', '#EAF7F1'],
  panel: '#FFFFFF',
  border: '#DFE2F0',
  control: '#FFFFFF',
  sheet: '#FFFFFF',
  raised: '#FFFFFF',
  scrim: 'rgba(14, 10, 44, 0.5)',
  text: '#1C1650',
  muted: '#565B82',
  softInfo: '#98B7DF',
  track: '#DFE2F0',
  shadow: '0 2px 6px rgba(28, 22, 80, 0.06)',
  floatingShadow: '0 8px 20px rgba(28, 22, 80, 0.22)',
  stage: stageColors(lightHues, '#6540C9', '#0B6C78'),
};

export const darkPalette: Palette = {
  ...button,
  ...darkHues,
  isDark: true,
  gradient: ['#1C1650', '#1A2F55', '#0D4236'],
  panel: 'rgba(255, 255, 255, 0.08)',
  border: 'rgba(255, 255, 255, 0.18)',
  control: 'rgba(255, 255, 255, 0.08)',
  sheet: '#1A2447',
  raised: '#2A3565',
  scrim: 'rgba(8, 6, 30, 0.6)',
  text: '#FFFFFF',
  muted: '#C5C9EC',
  softInfo: '#5877A8',
  track: 'rgba(255, 255, 255, 0.18)',
  shadow: '0 0 0 rgba(0, 0, 0, 0)',
  floatingShadow: '0 10px 24px rgba(0, 0, 0, 0.45)',
  stage: stageColors(darkHues, '#CDB8FF', '#7FE3EA'),
};
