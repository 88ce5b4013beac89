import { DATE_ORDERS, type ImportPreview, type PreviewRow } from '@clinic-crm/core/imports';
import { STAGES } from '@clinic-crm/core/model';
import { formatPhone } from '@clinic-crm/core/phones';
import { formatDay, isDay, zoneOf } from '@clinic-crm/core/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, DayField, Panel, SectionHeading, SelectField } from '@/components/common';
import type { FileImport } from '@/hooks/imports/useImport';
import { useDirectory } from '@/hooks/sync';
import { useToday } from '@/hooks/time/useToday';
import { useWords } from '@/i18n';
import { space } from '@/theme';

import { ImportCounts } from './ImportCounts';
import { RowCard } from './RowCard';

interface RowsPreviewProps {
  preview: ImportPreview;
  flow: FileImport;
}

export function RowsPreview({ preview, flow }: RowsPreviewProps) {
  const { t } = useWords();
  const setbacks = [...preview.errors, ...preview.skipped];
  return (
    <>
      <ImportCounts result={preview} />
      <OpenQuestions preview={preview} flow={flow} />
      <SectionHeading title={t('imports.firstRows')} count={preview.rows.length} />
      {preview.rows.map(row => (
        <RowCard key={row.row} place={row} setback={setbacks.find(each => each.row === row.row)}>
          <RowValues row={row} />
        </RowCard>
      ))}
    </>
  );
}

/** Asks only for what the file leaves open. */
function OpenQuestions({ preview, flow: { choices, choose } }: RowsPreviewProps) {
  const { t, terms } = useWords();
  const today = useToday();
  const [typedDay, setTypedDay] = useState(choices.defaultDay ?? today);
  const { lacksStage, lacksDay, dateOrder } = preview;
  if (!lacksStage && !lacksDay && !dateOrder) return null;
  return (
    <Panel style={styles.questions}>
      {dateOrder && (
        <SelectField
          label={t('imports.dateOrder')}
          options={DATE_ORDERS.map(value => ({ value, label: t(`imports.${value}`) }))}
          value={choices.dateOrder ?? (dateOrder === 'unclear' ? undefined : dateOrder)}
          onChange={order => choose({ dateOrder: order })}
        />
      )}
      {lacksStage && (
        <SelectField
          label={t('imports.defaultStage')}
          options={STAGES.map(value => ({ value, label: terms.stage[value] }))}
          value={choices.defaultStage ?? 'new'}
          onChange={defaultStage => choose({ defaultStage })}
        />
      )}
      {lacksDay && (
        <DayField
          label={t('imports.defaultDay')}
          hint={t('imports.defaultDayHint')}
          value={typedDay}
          onChange={day => {
            setTypedDay(day);
            if (isDay(day)) choose({ defaultDay: day });
          }}
        />
      )}
    </Panel>
  );
}

function RowValues({ row: { name, phone, stage, createdAt, unmatched } }: { row: PreviewRow }) {
  const { t, terms, language } = useWords();
  const zone = zoneOf(useDirectory().clinic.timeZone);
  const details =
    stage && createdAt
      ? [formatPhone(phone), terms.stage[stage], formatDay(zone.dayOf(createdAt), language)]
      : [phone];
  return (
    <>
      <AppText variant="strong" numberOfLines={2}>
        {name || '—'}
      </AppText>
      {phone !== '' && (
        <AppText tone="muted" numberOfLines={2}>
          {details.join(' · ')}
        </AppText>
      )}
      {unmatched.length > 0 && (
        <AppText tone="info" numberOfLines={4}>
          {t('imports.keptInNotes', { values: unmatched.join(' · ') })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ questions: { gap: space.between } });
