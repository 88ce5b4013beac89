import { View } from 'react-native';

import { radius, space, themedStyles, useHasLargeText, usePalette } from '@/theme';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './Tappable';

const ICONS = {
  info: 'information-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'alert-circle-outline',
  accent: 'checkmark-circle-outline',
} as const;

interface BannerProps {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  action?: LabelledAction;
}

export function Banner({ tone = 'info', icon = ICONS[tone], title, message, action }: BannerProps) {
  const styles = useStyles();
  const palette = usePalette();
  const isStacked = useHasLargeText();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { borderColor: palette[tone] }]}
    >
      <View style={[styles.content, isStacked && styles.fullWidth]}>
        <Icon name={icon} size={22} tone={tone} />
        <View style={styles.texts}>
          {title ? <AppText weight="bold">{title}</AppText> : null}
          <AppText>{message}</AppText>
        </View>
      </View>
      {action && (
        <View style={styles.action}>
          <ActionButton variant="plain" size="small" {...action} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.between,
    borderRadius: radius.panel,
    borderWidth: 1,
    backgroundColor: palette.panel,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  fullWidth: { flexBasis: '100%' },
  texts: { flex: 1, minWidth: 0 },
  action: { marginLeft: 'auto', marginRight: -space.between, marginVertical: -space.sm },
}));
