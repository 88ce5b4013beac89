import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface LabelledAction {
  label: string;
  onPress: () => unknown;
}

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  role: Role;
  /** Needed only when the text inside does not name the control. */
  label?: string;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function Tappable({ label, onPress, style, ...rest }: TappableProps) {
  return (
    <Pressable
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
