import { IMPORT_FIELDS, type ImportField, type ImportPreview } from '@clinic-crm/core/imports';
import { StyleSheet } from 'react-native';

import { AppText, Panel, SelectField } from '@/components/common';
import type { FileImport } from '@/hooks/imports/useImport';
import { useWords } from '@/i18n';
import { space } from '@/theme';

interface ColumnMatcherProps {
  preview: ImportPreview;
  flow: FileImport;
}

export function ColumnMatcher({ preview, flow }: ColumnMatcherProps) {
  const { t } = useWords();
  const options = (['ignored', ...IMPORT_FIELDS] as const).map(value => ({
    value,
    label: t(`imports.${value}`),
  }));
  return (
    <>
      {preview.sheets.length > 1 && (
        <Panel>
          <SelectField
            label={t('imports.sheet')}
            hint={t('imports.sheetHint')}
            options={preview.sheets.map(name => ({ value: name, label: name }))}
            value={flow.choices.sheet ?? preview.sheet}
            onChange={flow.chooseSheet}
          />
        </Panel>
      )}
      <Panel title={t('imports.columnsTitle')} style={styles.fields}>
        <AppText tone="muted">{t('imports.columnsMessage')}</AppText>
        {preview.columns.map(({ header, example }, column) => {
          const field = IMPORT_FIELDS.find(each => flow.mapping[each]?.includes(column));
          // Contact exports carry dozens of columns with nothing in them.
          return example === '' && !field ? null : (
            <SelectField<ImportField | 'ignored'>
              key={column}
              label={header}
              hint={example ? t('imports.example', { value: example }) : undefined}
              options={options}
              value={field ?? 'ignored'}
              onChange={value => flow.assign(column, value === 'ignored' ? undefined : value)}
            />
          );
        })}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.between } });
