import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radius, space, themedStyles } from '@/theme';
import type { ToastContent } from '@/utils/toast';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Clear of the tab bar, a form's footer and the floating button. */
const LIFT = 148;

/** Sliding in, Undo would pass under a finger on its way to the footer or the tab bar. */
const IN_PLACE = { type: 'timing', duration: 0 } as const;

const MARKS = {
  success: { name: 'checkmark-circle', tone: 'accent' },
  error: { name: 'alert-circle', tone: 'danger' },
  info: { name: 'information-circle', tone: 'info' },
} as const;

function Notice({ message, tone = 'success', action }: ToastContent) {
  const styles = useStyles();
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.notice}>
      <View style={styles.content}>
        <Icon {...MARKS[tone]} size={22} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <ActionButton variant="plain" size="small" {...action} />}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a keyboard or a screen reader would reach it.
const config: ToastConfig = {
  notice: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <Notice {...props} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + LIFT}
      swipeable={false}
      animationConfig={IN_PLACE}
    />
  );
}

const useStyles = themedStyles(palette => ({
  // What it covers stays usable: only its button takes presses.
  notice: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    width: '90%',
    maxWidth: 480,
    minHeight: 52,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.raised,
    boxShadow: palette.floatingShadow,
  },
  content: { pointerEvents: 'none', flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1, paddingVertical: space.between, paddingRight: space.sm },
}));
