import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type LabelledAction } from './Tappable';

interface IconAction extends LabelledAction {
  icon: IconName;
}

interface RoundButtonProps extends IconAction {
  variant?: 'outlined' | 'plain';
}

export function RoundButton({ icon, label, onPress, variant = 'outlined' }: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Tappable role="button" label={label} onPress={onPress} style={[styles.round, styles[variant]]}>
      <Icon name={icon} tone={variant === 'plain' ? 'muted' : 'text'} />
    </Tappable>
  );
}

/** A screen's main action, in its bottom right corner. */
export function FloatingButton({ icon, label, onPress }: IconAction) {
  const styles = useStyles();
  return (
    <Tappable role="button" label={label} onPress={onPress} style={[styles.round, styles.floating]}>
      <Icon name={icon} size={30} tone="onButton" />
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: palette.control, borderWidth: 1, borderColor: palette.border },
  plain: {},
  floating: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    width: 56,
    height: 56,
    backgroundColor: palette.button,
    boxShadow: palette.floatingShadow,
  },
}));
