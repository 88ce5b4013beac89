import Toast from 'react-native-toast-message';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => unknown };
  /** Called when the toast leaves, or is replaced, without its action having been pressed. */
  onGone?: () => void;
}

let onCurrentGone: (() => void) | undefined;

function reportGone(): void {
  const report = onCurrentGone;
  onCurrentGone = undefined;
  report?.();
}

export function showToast({ message, tone, action, onGone }: ToastContent): void {
  reportGone();
  onCurrentGone = onGone;
  const onPress = () => {
    onCurrentGone = undefined;
    Toast.hide();
    action?.onPress();
  };
  Toast.show({
    type: 'notice',
    props: { message, tone, action: action && { label: action.label, onPress } },
    visibilityTime: action || tone === 'error' ? 7000 : 3000,
    onHide: reportGone,
  });
}
