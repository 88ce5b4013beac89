import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, space, themedStyles, TOUCH_TARGET, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type LabelledAction } from './Tappable';

const TONES = {
  primary: 'onButton',
  secondary: 'text',
  danger: 'danger',
  plain: 'accent',
} as const;

interface ActionButtonProps extends LabelledAction {
  variant?: keyof typeof TONES;
  size?: 'regular' | 'small';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
}: ActionButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[variant];
  return (
    <Tappable
      role="button"
      label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[variant], styles[size]]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !busy && <Icon name={icon} size={18} tone={tone} />}
      <AppText
        variant={size === 'small' ? 'small' : 'strong'}
        weight="bold"
        tone={tone}
        center
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

/** Buttons side by side. Short ones are equally wide; long ones take more room, or stack. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={rowStyles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={rowStyles.cell}>
              <View style={rowStyles.leastWidth}>{child}</View>
            </View>
          )
      )}
    </View>
  );
}

const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.between },
  cell: { flexGrow: 1, maxWidth: '100%' },
  leastWidth: { minWidth: 108 },
});

const useStyles = themedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.between,
    borderRadius: radius.control,
  },
  regular: { minHeight: 52 },
  small: { minHeight: TOUCH_TARGET },
  primary: { backgroundColor: palette.button },
  secondary: { backgroundColor: palette.control, borderWidth: 1, borderColor: palette.border },
  danger: { backgroundColor: palette.control, borderWidth: 1, borderColor: palette.danger },
  plain: {},
  label: { flexShrink: 1 },
}));
