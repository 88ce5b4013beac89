import { useState } from 'react';
import { View } from 'react-native';

import { typeface, usePalette } from '@/theme';

import { useInputStyles } from './FieldFrame';
import type { WallInputProps } from './wallInputProps';

export function WallInput({ mode, label, value, onChange, invalid }: WallInputProps) {
  const palette = usePalette();
  const look = useInputStyles();
  const colorScheme = palette.isDark ? 'dark' : 'light';
  const [focused, setFocused] = useState(false);
  return (
    <View style={[look.box, focused && look.focused, invalid && look.invalid]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        max={mode === 'date' ? '2999-12-31' : undefined}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...bare, color: palette.text, colorScheme }}
      />
    </View>
  );
}

const bare = {
  width: '100%',
  minWidth: 0,
  height: 46,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: typeface.regular,
  fontSize: 16,
};
