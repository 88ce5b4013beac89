import type { Day, Instant } from '@clinic-crm/core/model';
import { formatClock, isDay, toInstant, zoneOf } from '@clinic-crm/core/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '@/i18n';
import { space } from '@/theme';

import { FieldFrame, type FieldLabels } from './FieldFrame';
import { WallInput } from './WallInput';

interface DayFieldProps extends FieldLabels {
  /** Empty while nothing is chosen. */
  value: Day;
  onChange: (day: Day) => void;
}

export function DayField({ value, onChange, ...labels }: DayFieldProps) {
  return (
    <FieldFrame {...labels}>
      <WallInput
        mode="date"
        label={labels.label}
        value={value}
        onChange={onChange}
        invalid={Boolean(labels.error)}
      />
    </FieldFrame>
  );
}

interface MomentFieldProps extends FieldLabels {
  timeZone: string;
  value: Instant | undefined;
  /** Gets undefined while the day or the time is incomplete. */
  onChange: (at: Instant | undefined) => void;
}

/** A day and a time on the clinic's clock, wherever the device is. */
export function MomentField({ timeZone, value, onChange, ...labels }: MomentFieldProps) {
  const { t } = useWords();
  const zone = zoneOf(timeZone);
  const [incomplete, setIncomplete] = useState({ date: '', time: '' });
  const wall = value ? { date: zone.dayOf(value), time: formatClock(value, timeZone) } : incomplete;

  const change = (part: Partial<typeof wall>) => {
    const { date, time } = { ...wall, ...part };
    setIncomplete({ date, time });
    const isComplete = isDay(date) && time !== '';
    onChange(isComplete ? toInstant(zone.fromWall(Date.parse(`${date}T${time}Z`))) : undefined);
  };

  return (
    <FieldFrame {...labels}>
      <View style={styles.row}>
        {(['date', 'time'] as const).map(mode => (
          <View key={mode} style={styles[mode]}>
            <WallInput
              mode={mode}
              label={`${labels.label}: ${t(`common.${mode}`)}`}
              value={wall[mode]}
              onChange={text => change({ [mode]: text })}
              invalid={Boolean(labels.error)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  date: { flexGrow: 3, flexBasis: 160 },
  time: { flexGrow: 2, flexBasis: 130 },
});
