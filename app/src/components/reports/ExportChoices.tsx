import { REPORT_KINDS, type ReportFormat } from '@clinic-crm/core/reports';
import { StyleSheet, View } from 'react-native';

import { AppText, ChoiceRow, ListRow, Panel, SegmentedControl } from '@/components/common';
import { FigureFilters } from '@/components/dashboard/FigureFilters';
import { PeriodPicker } from '@/components/dashboard/PeriodPicker';
import type { ExportState } from '@/hooks/reports/useExport';
import { useWords } from '@/i18n';
import { space } from '@/theme';

import { ColumnPicker } from './ColumnPicker';

const FORMATS: ReportFormat[] = ['xlsx', 'csv', 'html'];

export function ExportChoices({ state }: { state: ExportState }) {
  const { t } = useWords();
  const { choices, choose, isAdmin, drillDown, columns } = state;
  const { filters, outsiders } = choices;
  const picksReport = isAdmin && !drillDown;

  return (
    <>
      {drillDown && (
        <Panel variant="list">
          <ListRow icon="people-outline" title={drillDown.title} detail={drillDown.period} />
        </Panel>
      )}
      {picksReport && (
        <SegmentedControl
          showLabel
          label={t('reports.report')}
          options={REPORT_KINDS.map(value => ({ value, label: t(`reports.report_${value}`) }))}
          value={choices.report}
          onChange={report => choose({ report, outsiders: outsiders && report === 'summary' })}
        />
      )}
      <SegmentedControl
        showLabel
        label={t('reports.format')}
        options={FORMATS.map(value => ({ value, label: t(`reports.format_${value}`) }))}
        value={choices.format}
        onChange={format => choose({ format })}
      />
      {!drillDown && (
        <>
          <PeriodPicker
            showLabel
            value={choices.period}
            today={state.today}
            onChange={period => choose({ period })}
            onAllTime={() => choose({ period: null })}
          />
          <FigureFilters
            value={filters}
            withoutMember={!isAdmin}
            onChange={changed => choose({ filters: changed })}
          />
        </>
      )}
      <Panel variant="list">
        {columns && <ColumnPicker {...columns} />}
        {!drillDown && (
          <ChoiceRow
            kind="checkbox"
            label={t('reports.leaveOutImported')}
            checked={filters.imported === false}
            onPress={() =>
              choose({
                filters: { ...filters, imported: filters.imported === false ? undefined : false },
              })
            }
          />
        )}
        {!drillDown && (
          <View style={styles.preset}>
            <ChoiceRow
              kind="checkbox"
              label={t('reports.outsiders')}
              checked={outsiders}
              onPress={() => choose({ outsiders: !outsiders, report: 'summary' })}
            />
            <AppText variant="caption" tone="muted" style={styles.hint}>
              {t('reports.outsidersHint')}
            </AppText>
          </View>
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  preset: { paddingBottom: space.between },
  // Under the label, past the checkbox.
  hint: { marginLeft: 34, marginTop: -space.sm },
});
