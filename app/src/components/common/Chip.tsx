import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';

import { AppText } from './AppText';
import { Dot } from './Badges';
import { Icon, type IconName } from './Icon';
import { Tappable, type LabelledAction } from './Tappable';

interface ChipProps extends LabelledAction {
  selected?: boolean;
  dotColor?: string;
  icon?: IconName;
  /** Shows that it opens a list. */
  opens?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps) {
  const { label, onPress, selected = false, dotColor, icon, opens, role = 'button' } = props;
  const styles = useStyles();
  const tone = selected ? 'onButton' : 'text';
  return (
    <Tappable
      role={role}
      label={props.accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {dotColor && !selected && <Dot color={dotColor} />}
        {dotColor && selected && <View style={styles.selectedDot} />}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {opens && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </Tappable>
  );
}

interface ChipRowProps {
  /** Wraps in place of scrolling sideways through the parent's gutter. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ wrap, children }: ChipRowProps) {
  const styles = useStyles();
  if (wrap) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolling}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: 260, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.between,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.control,
  },
  selected: { backgroundColor: palette.button, borderColor: palette.button },
  selectedDot: { width: 10, height: 10, borderRadius: 5, backgroundColor: palette.onButton },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  scrolling: { gap: space.sm, paddingHorizontal: space.gutter },
}));
