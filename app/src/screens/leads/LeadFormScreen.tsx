import {
  ActionButton,
  Banner,
  FormChips,
  FormMultiSelect,
  FormSelect,
  FormText,
  LeaveGuard,
  ScreenFrame,
  ScreenScroll,
  SkeletonList,
} from '@/components/common';
import { DuplicateSheet } from '@/components/leads/DuplicateSheet';
import { LeadGone } from '@/components/leads/LeadGone';
import { SOURCE_ICONS } from '@/components/leads/leadIcons';
import type { ScreenProps } from '@/constants/routes';
import { useLeadForm, type LeadFormSubject } from '@/hooks/leads/useLeadForm';
import { useOpenedLead } from '@/hooks/leads/useOpenedLead';
import { useWords } from '@/i18n';

export function LeadFormScreen({ route, navigation }: ScreenProps<'LeadForm'>) {
  const { t } = useWords();
  const { leadId, copyOf } = route.params ?? {};
  const lead = useOpenedLead(leadId ?? copyOf);
  const frame = {
    title: t(leadId ? 'leads.editTitle' : copyOf ? 'leads.newRequest' : 'leads.newTitle'),
    onBack: () => navigation.goBack(),
  };

  if (!leadId && !copyOf) return <LeadForm {...frame} subject={{}} />;
  if (lead) return <LeadForm {...frame} subject={leadId ? { edited: lead } : { copied: lead }} />;
  return (
    <ScreenFrame {...frame}>
      <ScreenScroll>{lead === null ? <LeadGone /> : <SkeletonList height={72} />}</ScreenScroll>
    </ScreenFrame>
  );
}

interface LeadFormProps {
  title: string;
  onBack: () => void;
  subject: LeadFormSubject;
}

function LeadForm({ subject, ...frame }: LeadFormProps) {
  const { t } = useWords();
  const form = useLeadForm(subject);
  const { control, failure, duplicateSheet } = form;
  const names = form.matches.map(({ name }) => name).join(', ');
  const footer = (
    <>
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <ActionButton label={t('common.save')} busy={form.busy} onPress={form.save} />
    </>
  );

  return (
    <ScreenFrame {...frame} footer={footer}>
      <ScreenScroll>
        <FormText
          control={control}
          name="name"
          label={t('leads.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormText
          control={control}
          name="phone"
          label={t('leads.phone')}
          hint={t('leads.phoneHint')}
          inputMode="tel"
          autoComplete="off"
        />
        {names ? <Banner tone="warning" message={t('leads.alreadyRegistered', { names })} /> : null}
        <FormChips
          control={control}
          name="source"
          label={t('leads.source')}
          options={form.sources.map(source => ({ ...source, icon: SOURCE_ICONS[source.value] }))}
        />
        <FormMultiSelect
          control={control}
          name="examIds"
          label={t('leads.exams')}
          hint={form.exams.length === 0 ? t('leads.noExams') : undefined}
          options={form.exams}
        />
        <FormSelect
          control={control}
          name="ownerId"
          label={t('leads.owner')}
          options={form.owners}
        />
        <FormText control={control} name="notes" label={t('leads.notes')} multiline />
      </ScreenScroll>
      {duplicateSheet && <DuplicateSheet {...duplicateSheet} />}
      <LeaveGuard when={form.hasUnsavedChanges} />
    </ScreenFrame>
  );
}
