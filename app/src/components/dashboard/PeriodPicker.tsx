import {
  calendarPeriods,
  formatPeriod,
  isSamePeriod,
  PERIOD_PRESETS,
  periodOf,
  periodSchema,
  type PeriodChoice,
} from '@clinic-crm/core/dashboard';
import type { Day } from '@clinic-crm/core/model';
import type { Period } from '@clinic-crm/core/time';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import {
  ActionButton,
  BottomSheet,
  Chip,
  ChipRow,
  FormDay,
  SegmentedControl,
} from '@/components/common';
import { useWords } from '@/i18n';

interface PeriodPickerProps {
  /** Null stands for all time. */
  value: PeriodChoice | null;
  onChange: (choice: PeriodChoice) => void;
  /** Offers "All time" when given. */
  onAllTime?: () => void;
  today: Day;
  showLabel?: boolean;
}

type PeriodOption = PeriodChoice['preset'] | 'all';

export function PeriodPicker({ value, onChange, onAllTime, today, showLabel }: PeriodPickerProps) {
  const { t, language } = useWords();
  const [isEditing, setIsEditing] = useState(false);
  const period = periodOf(value ?? { preset: 30 }, today);

  const choose = (option: PeriodOption) => {
    if (option === 'custom') setIsEditing(true);
    else if (option === 'all') onAllTime?.();
    else onChange({ preset: option });
  };
  const apply = (chosen: Period) => {
    setIsEditing(false);
    onChange({ preset: 'custom', period: chosen });
  };

  return (
    <View>
      <SegmentedControl<PeriodOption>
        label={t('dashboard.period')}
        showLabel={showLabel}
        options={[
          ...PERIOD_PRESETS.map(days => ({ value: days, label: t('dashboard.days', { days }) })),
          ...(onAllTime ? [{ value: 'all' as const, label: t('dashboard.allTime') }] : []),
          { value: 'custom', label: t('dashboard.custom') },
        ]}
        value={value?.preset ?? 'all'}
        onChange={choose}
      />
      {value?.preset === 'custom' && (
        <ActionButton
          variant="plain"
          size="small"
          icon="calendar-outline"
          label={formatPeriod(period, language)}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <CustomPeriodSheet
          period={period}
          today={today}
          onApply={apply}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

interface CustomPeriodSheetProps {
  period: Period;
  today: Day;
  onApply: (period: Period) => void;
  onClose: () => void;
}

function CustomPeriodSheet({ period, today, onApply, onClose }: CustomPeriodSheetProps) {
  const { t } = useWords();
  const form = useForm({ resolver: yupResolver(periodSchema), defaultValues: period });
  const shortcuts = calendarPeriods(today);
  return (
    <BottomSheet
      visible
      title={t('dashboard.customPeriod')}
      onClose={onClose}
      footer={<ActionButton label={t('dashboard.apply')} onPress={form.handleSubmit(onApply)} />}
    >
      <ChipRow wrap>
        {(['thisMonth', 'lastMonth', 'thisYear'] as const).map(name => (
          <Chip
            key={name}
            label={t(`dashboard.${name}`)}
            selected={isSamePeriod(shortcuts[name], period)}
            onPress={() => onApply(shortcuts[name])}
          />
        ))}
      </ChipRow>
      <FormDay control={form.control} name="from" label={t('dashboard.from')} />
      <FormDay control={form.control} name="to" label={t('dashboard.to')} />
    </BottomSheet>
  );
}
