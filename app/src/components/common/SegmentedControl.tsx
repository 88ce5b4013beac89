import { View } from 'react-native';

import { radius, space, themedStyles, TOUCH_TARGET, useHasLargeText } from '@/theme';
import { haptics } from '@/utils/haptics';

import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import type { Option } from './OptionSheet';
import { Tappable } from './Tappable';

/** The letters that a narrow phone fits in a row. Past that, each label takes the room it needs. */
const EVEN_LETTERS = 28;

interface SegmentedControlProps<T> {
  label: string;
  showLabel?: boolean;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

export function SegmentedControl<T>(props: SegmentedControlProps<T>) {
  const { label, showLabel, options, value, onChange } = props;
  const styles = useStyles();
  const inPairs = useHasLargeText();
  const fitsEvenly = options.every(option => option.label.length * options.length <= EVEN_LETTERS);
  const control = (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const selected = option.value === value;
        const choose = () => {
          haptics.tap();
          onChange(option.value);
        };
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={choose}
            style={[styles.target, fitsEvenly && styles.even, inPairs && styles.paired]}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <AppText variant="label" tone={selected ? 'onButton' : 'text'} center>
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
  return showLabel ? <FieldFrame label={label}>{control}</FieldFrame> : control;
}

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.control,
  },
  target: { flexGrow: 1, minWidth: 56, minHeight: TOUCH_TARGET + 2, paddingVertical: space.xs },
  even: { flexBasis: 0 },
  paired: { flexBasis: '45%' },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: 9 },
  selected: { backgroundColor: palette.button },
}));
