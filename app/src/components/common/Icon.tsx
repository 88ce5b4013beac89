import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '@/theme';

import type { Tone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'text', color }: IconProps) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette[tone]} aria-hidden />;
}
