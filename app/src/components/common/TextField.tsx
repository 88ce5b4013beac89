import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useWords } from '@/i18n';
import { usePalette } from '@/theme';

import { FieldFrame, useInputStyles, type FieldLabels } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';
import type { LabelledAction } from './Tappable';

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  invalid?: boolean;
  button?: LabelledAction & { icon: IconName };
}

function InputBox({ icon, invalid, button, onFocus, onBlur, style, ...input }: InputBoxProps) {
  const palette = usePalette();
  const look = useInputStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[look.box, focused && look.focused, invalid && look.invalid]}>
      {icon && <Icon name={icon} size={18} tone="muted" />}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[look.text, input.multiline && styles.multiline, style]}
        {...input}
      />
      {button && (
        <View style={styles.button}>
          <RoundButton variant="plain" {...button} />
        </View>
      )}
    </View>
  );
}

export type TextFieldProps = FieldLabels & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, error, hint, secureTextEntry, ...input }: TextFieldProps) {
  const { t } = useWords();
  const [revealed, setRevealed] = useState(false);
  const reveal = {
    icon: revealed ? 'eye-off-outline' : 'eye-outline',
    label: t(revealed ? 'common.hideTyped' : 'common.showTyped'),
    onPress: () => setRevealed(!revealed),
  } as const;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <InputBox
        aria-label={label}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !revealed}
        button={secureTextEntry ? reveal : undefined}
        {...input}
      />
    </FieldFrame>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, value, onChange, ...input }: SearchFieldProps) {
  const { t } = useWords();
  const clear = {
    icon: 'close-circle',
    label: t('common.clear'),
    onPress: () => onChange(''),
  } as const;
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={200}
      button={value ? clear : undefined}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, maxHeight: 240, textAlignVertical: 'top' },
  button: { marginRight: -12 },
});
