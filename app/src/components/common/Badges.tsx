import { initialsOf } from '@clinic-crm/core/text';
import { View } from 'react-native';

import { useWords } from '@/i18n';
import { radius, space, themedStyles, usePalette } from '@/theme';

import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  const { language } = useWords();
  return (
    <View style={styles.count}>
      <AppText variant="caption" weight="bold" tone="onButton">
        {count.toLocaleString(language)}
      </AppText>
    </View>
  );
}

export function Dot({ color }: { color: string }) {
  return <View style={[useStyles().dot, { backgroundColor: color }]} />;
}

export function InitialsBadge({ name, size = 32 }: { name: string; size?: number }) {
  return (
    <View aria-hidden style={[useStyles().initials, { width: size, height: size }]}>
      <AppText variant={size > 36 ? 'small' : 'caption'} weight="bold" maxFontSizeMultiplier={1.1}>
        {initialsOf(name) || '#'}
      </AppText>
    </View>
  );
}

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'muted', icon }: TagProps) {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={[styles.tag, { borderColor: tone === 'muted' ? palette.border : palette[tone] }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="caption" weight="medium" tone={tone} style={styles.tagLabel}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  count: {
    minWidth: 28,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.button,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  initials: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  tagLabel: { flexShrink: 1 },
}));
