import { STAGES, type Stage } from '@clinic-crm/core/model';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import {
  ActionButton,
  AppText,
  Chip,
  ChipRow,
  OptionSheet,
  RoundButton,
  ScreenFrame,
  SearchField,
  StateMessage,
} from '@/components/common';
import { PagedLeadList } from '@/components/leads/LeadList';
import { NoLeadsYet } from '@/components/leads/NoLeadsYet';
import { SyncStatusLine } from '@/components/sync';
import type { ScreenProps } from '@/constants/routes';
import { useLeadSearch } from '@/hooks/leads/useLeadSearch';
import { useWords } from '@/i18n';
import type { LeadSearch } from '@/services/replica/leadQueries';
import { space, useIsWide, usePalette } from '@/theme';

type Sort = LeadSearch['sort'];

export function LeadsScreen({ route, navigation }: ScreenProps<'Leads'>) {
  const { t, language } = useWords();
  const [text, setText] = useState('');
  const [stage, setStage] = useState<Stage | null>(null);
  const [sort, setSort] = useState<Sort>('created');
  const { total, answered, ...pages } = useLeadSearch(text, { stage, sort });
  const open = useCallback(
    (leadId: string) => navigation.navigate('LeadDetail', { leadId }),
    [navigation]
  );

  const searchField = useRef<TextInput>(null);
  const focus = route.params?.focus;
  useEffect(() => {
    if (!focus) return;
    searchField.current?.focus();
    navigation.setParams({ focus: undefined });
  }, [focus, navigation]);

  const clear = () => {
    setText('');
    setStage(null);
  };
  const noMatches = (
    <StateMessage
      icon="search-outline"
      title={t('leads.noMatches')}
      message={t('leads.noMatchesMessage')}
      action={{ label: t('leads.clearFilters'), onPress: clear }}
    />
  );

  return (
    <ScreenFrame
      title={t('leads.title')}
      subtitle={<SyncStatusLine />}
      actions={
        <RoundButton
          icon="add"
          label={t('leads.add')}
          onPress={() => navigation.navigate('LeadForm')}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField ref={searchField} label={t('leads.search')} value={text} onChange={setText} />
        <View style={styles.chips}>
          <StageChips value={stage} onChange={setStage} />
        </View>
        <View style={styles.tally}>
          <AppText tone="muted" aria-live="polite">
            {total !== undefined &&
              t('leads.count', { count: total, shown: total.toLocaleString(language) })}
          </AppText>
          <SortPicker value={sort} onChange={setSort} />
        </View>
      </View>
      <PagedLeadList
        // Other results start from their top.
        key={answered}
        pages={pages}
        dated={sort}
        empty={text === '' && stage === null ? <NoLeadsYet /> : noMatches}
        onOpen={open}
      />
    </ScreenFrame>
  );
}

interface PickerProps<T> {
  value: T;
  onChange: (value: T) => void;
}

function StageChips({ value, onChange }: PickerProps<Stage | null>) {
  const { t, terms } = useWords();
  const palette = usePalette();
  // A mouse cannot slide a row sideways.
  const isWide = useIsWide();
  return (
    <View role="radiogroup" aria-label={t('leads.stage')}>
      <ChipRow wrap={isWide}>
        {[null, ...STAGES].map(stage => (
          <Chip
            key={stage ?? 'all'}
            role="radio"
            label={stage ? terms.stage[stage] : t('leads.allStages')}
            dotColor={stage ? palette.stage[stage] : undefined}
            selected={stage === value}
            onPress={() => onChange(stage)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function SortPicker({ value, onChange }: PickerProps<Sort>) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const sorts: Sort[] = ['created', 'lastContact'];
  return (
    <View style={styles.sort}>
      <ActionButton
        variant="plain"
        size="small"
        icon="swap-vertical"
        label={t(`leads.${value}`)}
        accessibilityLabel={`${t('leads.sortBy')}: ${t(`leads.${value}`)}`}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        title={t('leads.sortBy')}
        options={sorts.map(sort => ({ value: sort, label: t(`leads.${sort}`) }))}
        selected={[value]}
        onPick={onChange}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingTop: space.xs },
  chips: { marginTop: space.sm },
  tally: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  sort: { marginRight: -space.between, marginVertical: -space.xs },
});
