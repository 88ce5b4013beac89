import { formatDay } from '@clinic-crm/core/time';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useWords } from '@/i18n';
import { usePalette } from '@/theme';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { useInputStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import type { WallInputProps } from './wallInputProps';

// The picker runs in UTC, so that the phone's own zone and clock changes cannot shift a wall time.
const CODECS = {
  date: {
    read: (day: string) => new Date(day ? `${day}T12:00Z` : Date.now()),
    write: (date: Date) => date.toISOString().slice(0, 10),
  },
  time: {
    read: (clock: string) => new Date(`2000-01-01T${clock || '09:00'}Z`),
    write: (date: Date) => date.toISOString().slice(11, 16),
  },
};

export function WallInput({ mode, label, value, onChange, invalid }: WallInputProps) {
  const { t, language } = useWords();
  const palette = usePalette();
  const look = useInputStyles();
  const [open, setOpen] = useState(false);
  const { read, write } = CODECS[mode];
  const shown =
    (mode === 'date' && value ? formatDay(value, language) : value) || t('common.choose');
  const close = () => setOpen(false);
  const accept = (date: Date) => {
    close();
    onChange(write(date));
  };
  const picker = { mode, value: read(value), timeZoneName: 'UTC' };

  return (
    <>
      <Tappable
        role="button"
        label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[look.box, invalid && look.invalid]}
      >
        <AppText variant="body" tone={value ? 'text' : 'muted'} style={styles.value}>
          {shown}
        </AppText>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} tone="muted" />
      </Tappable>
      {Platform.OS === 'android' ? (
        open && (
          <DateTimePicker
            {...picker}
            is24Hour
            onValueChange={(_, date) => accept(date)}
            onDismiss={close}
          />
        )
      ) : (
        <BottomSheet
          visible={open}
          title={label}
          onClose={close}
          footer={<ActionButton label={t('common.done')} onPress={() => accept(picker.value)} />}
        >
          <DateTimePicker
            {...picker}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={language}
            themeVariant={palette.isDark ? 'dark' : 'light'}
            accentColor={palette.accent}
            onValueChange={(_, date) => onChange(write(date))}
            style={styles.picker}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 }, picker: { alignSelf: 'center' } });
