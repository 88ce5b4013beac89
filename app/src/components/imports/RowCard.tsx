import type { ImportResult, RowPlace, SkippedRow } from '@clinic-crm/core/imports';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Panel, Tag } from '@/components/common';
import { useWords } from '@/i18n';
import { space } from '@/theme';

interface RowCardProps {
  place: RowPlace;
  /** Why the row makes no lead, if it makes none. */
  setback?: ImportResult['errors'][number] | SkippedRow;
  children?: ReactNode;
}

export function RowCard({ place: { row, line }, setback, children }: RowCardProps) {
  const { t } = useWords();
  const label = t('imports.place', { row, line });
  const duplicateNote = ({ repeatsLine }: SkippedRow) =>
    repeatsLine ? t('imports.repeatsLine', { line: repeatsLine }) : t('imports.alreadyLead');
  const flag =
    setback &&
    ('message' in setback
      ? ({ tone: 'danger', tag: t('imports.failedTag'), note: setback.message } as const)
      : ({ tone: 'warning', tag: t('imports.skippedTag'), note: duplicateNote(setback) } as const));
  return (
    <Panel label={label} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="caption" tone="muted" style={styles.place}>
          {label}
        </AppText>
        {flag && <Tag label={flag.tag} tone={flag.tone} />}
      </View>
      {children}
      {flag && <AppText tone={flag.tone}>{flag.note}</AppText>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.between },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  place: { flex: 1 },
});
