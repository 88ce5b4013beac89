import { StyleSheet, View } from 'react-native';

import { AppText, ChoiceRow, Panel } from '@/components/common';
import { useEntryWords } from '@/hooks/sync/useEntryWords';
import { useWords } from '@/i18n';
import type { FieldComparison, Side } from '@/services/sync/review/comparison';
import { space } from '@/theme';

/** A longer value takes the row's whole width, and has its author above it. */
const SHORT_VALUE = 40;

interface FieldChoiceProps {
  comparison: FieldComparison;
  theirLabel: string;
  side: Side;
  onChoose: (side: Side) => void;
}

export function FieldChoice({ comparison, theirLabel, side, onChoose }: FieldChoiceProps) {
  const { t } = useWords();
  const { fieldName, valueWords } = useEntryWords();
  const { field, mine, theirs, both, isOnlyMine } = comparison;
  const name = fieldName(field);

  if (isOnlyMine) {
    return (
      <Panel style={styles.panel}>
        <ChoiceRow
          kind="checkbox"
          caption={`${name} · ${t('sync.onlyYou')}`}
          label={valueWords(mine)}
          checked={side === 'mine'}
          onPress={() => onChoose(side === 'mine' ? 'theirs' : 'mine')}
        />
      </Panel>
    );
  }
  const isLong = [mine, theirs].some(value => valueWords(value).length > SHORT_VALUE);
  const option = (value: Side, label: string, note?: string) => (
    <ChoiceRow
      kind="radio"
      label={label}
      caption={isLong ? note : undefined}
      note={isLong ? undefined : note}
      checked={side === value}
      onPress={() => onChoose(value)}
    />
  );
  return (
    <Panel style={styles.panel}>
      <View role="radiogroup" aria-label={name}>
        <AppText variant="caption" tone="muted" style={styles.name}>
          {name}
        </AppText>
        {option('mine', valueWords(mine), t('sync.yours'))}
        {option('theirs', valueWords(theirs), theirLabel)}
        {both && option('both', t('sync.keepBoth'), both.examIds && valueWords(both))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.sm },
  name: { paddingTop: space.sm },
});
