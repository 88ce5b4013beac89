import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type LabelledAction } from './Tappable';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface ChoiceRowProps extends LabelledAction {
  kind: keyof typeof MARKS;
  checked: boolean;
  caption?: string;
  note?: string;
}

export function ChoiceRow({ kind, label, caption, note, checked, onPress }: ChoiceRowProps) {
  return (
    <Tappable role={kind} aria-checked={checked} onPress={onPress} style={styles.row}>
      <Icon name={MARKS[kind][checked ? 'on' : 'off']} size={22} tone="accent" />
      <View style={styles.texts}>
        {caption ? (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        ) : null}
        <AppText variant="body">{label}</AppText>
      </View>
      {note ? (
        <AppText variant="caption" tone="muted" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
  },
  texts: { flex: 1, minWidth: 0 },
  note: { maxWidth: '40%', textAlign: 'right' },
});
