export * from './measures';
export type { Palette } from './palette';
export * from './themedStyles';
export * from './ThemeRoot';
export * from './typeface';
