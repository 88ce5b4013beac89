import type { LeadFilters, PeriodChoice } from '@clinic-crm/core/dashboard';
import type { Day } from '@clinic-crm/core/model';
import { StyleSheet, View } from 'react-native';

import { space, useIsWide } from '@/theme';

import { FigureFilters } from './FigureFilters';
import { PeriodPicker } from './PeriodPicker';

interface FigureControlsProps {
  today: Day;
  choice: PeriodChoice;
  filters: LeadFilters;
  onChoose: (choice: PeriodChoice) => void;
  onFilter: (filters: LeadFilters) => void;
}

export function FigureControls({
  today,
  choice,
  filters,
  onChoose,
  onFilter,
}: FigureControlsProps) {
  const isWide = useIsWide();
  return (
    <View style={isWide ? styles.beside : styles.stacked}>
      <View style={isWide && styles.half}>
        <PeriodPicker value={choice} onChange={onChoose} today={today} />
      </View>
      <View style={isWide && styles.clippedHalf}>
        <FigureFilters value={filters} onChange={onFilter} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.sm, marginBottom: -space.xs },
  beside: { flexDirection: 'row', gap: space.between },
  half: { flex: 1 },
  clippedHalf: { flex: 1, paddingTop: 2, overflow: 'hidden' },
});
