import { StyleSheet, Text, type TextProps } from 'react-native';

import { themedStyles, typeface } from '@/theme';

export type Tone = 'text' | 'muted' | 'accent' | 'info' | 'warning' | 'danger' | 'onButton';

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  weight?: keyof typeof weights;
  center?: boolean;
}

export function AppText({
  variant = 'small',
  tone = 'text',
  weight,
  center,
  style,
  ...rest
}: AppTextProps) {
  const tones = useTones();
  const level = variant === 'title' ? 1 : 2;
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <Text
      {...(isHeading && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={2}
      style={[
        variants[variant],
        tones[tone],
        weight && weights[weight],
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({
  hero: { fontFamily: typeface.bold, fontSize: 40, lineHeight: 46 },
  figure: { fontFamily: typeface.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: typeface.title, fontSize: 28, lineHeight: 34, fontVariant: ['lining-nums'] },
  heading: { fontFamily: typeface.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: typeface.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: typeface.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: typeface.medium, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: typeface.regular, fontSize: 12, lineHeight: 16 },
});

const weights = StyleSheet.create({
  regular: { fontFamily: typeface.regular },
  medium: { fontFamily: typeface.medium },
  bold: { fontFamily: typeface.bold },
});

const styles = StyleSheet.create({ center: { textAlign: 'center' } });

const useTones = themedStyles(palette => ({
  text: { color: palette.text },
  muted: { color: palette.muted },
  accent: { color: palette.accent },
  info: { color: palette.info },
  warning: { color: palette.warning },
  danger: { color: palette.danger },
  onButton: { color: palette.onButton },
}));
