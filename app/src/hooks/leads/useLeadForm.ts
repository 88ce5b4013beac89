import type { LeadCommand } from '@clinic-crm/core/leads';
import type { Lead } from '@clinic-crm/core/model';
import { formatPhone, readPhone } from '@clinic-crm/core/phones';
import { leadFieldsSchema, parseInput, phoneField } from '@clinic-crm/core/schemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { InferType } from 'yup';

import { useAction } from '@/hooks/forms/useAction';
import { useScreenNavigation } from '@/hooks/navigation';
import {
  useDirectory,
  useKeepUnsaved,
  useLeadViewers,
  useOnLeadErased,
  usePauseReviews,
  useSyncEngine,
} from '@/hooks/sync';
import { useWords } from '@/i18n';
import type { VisibleLead } from '@/services/replica';
import { findDuplicates } from '@/services/replica/leadQueries';
import { changedFields } from '@/services/sync/changedFields';
import { haptics } from '@/utils/haptics';
import { showToast } from '@/utils/toast';

import { showFailure } from './showFailure';
import { useDuplicateWatch } from './useDuplicateWatch';
import { useLeadOptions } from './useLeadOptions';
import { useMerge } from './useMerge';

export interface LeadFormSubject {
  /** The lead being edited. */
  edited?: VisibleLead;
  /** The finished lead that a new request starts from. */
  copied?: VisibleLead;
}

/**
 * A phone that was left alone is no change, and is not checked: WhatsApp brings leads with no
 * number, or with one that the form would refuse.
 */
function schemaFor({ edited }: LeadFormSubject) {
  const untouched = edited && formatPhone(edited.phone);
  return leadFieldsSchema.shape({
    phone: phoneField().transform((phone: unknown, typed: unknown) =>
      typed === untouched ? undefined : phone
    ),
  });
}

type Values = InferType<ReturnType<typeof schemaFor>>;

function startingValues({ edited, copied }: LeadFormSubject, myId: string): Values {
  const person = edited ?? copied;
  return {
    name: person?.name ?? '',
    phone: formatPhone(person?.phone ?? null),
    source: person?.source,
    examIds: edited?.examIds ?? [],
    ownerId: edited?.ownerId ?? myId,
    notes: edited?.notes ?? '',
  };
}

/** Leaves the screen on the render after `leave`, once its guard is off. */
function useExit() {
  const navigation = useScreenNavigation();
  const [exit, setExit] = useState<{ toLeadId?: string }>();
  useEffect(() => {
    if (exit?.toLeadId) {
      navigation.popToTop();
      navigation.navigate('LeadDetail', { leadId: exit.toLeadId });
    } else if (exit) navigation.goBack();
  }, [exit, navigation]);
  return {
    isLeaving: exit !== undefined,
    leave: (toLeadId?: string) => setExit(first => first ?? { toLeadId }),
  };
}

export function useLeadForm(subject: LeadFormSubject) {
  const { edited, copied } = subject;
  const { t } = useWords();
  const engine = useSyncEngine();
  const navigation = useScreenNavigation();
  const { me } = useDirectory();
  const { members, exams, sources } = useLeadOptions();
  const merge = useMerge();
  const { isLeaving, leave } = useExit();
  const [leadId] = useState(() => edited?.id ?? engine.newId());
  const [duplicate, setDuplicate] = useState<{ values: Values; matches: VisibleLead[] }>();
  useOnLeadErased((edited ?? copied)?.id ?? leadId, () => leave());
  usePauseReviews();
  useLeadViewers(leadId);

  const { control, getValues, handleSubmit, formState } = useForm({
    resolver: yupResolver(schemaFor(subject)),
    defaultValues: startingValues(subject, me.id),
  });
  const [name, typedPhone, ownerId, examIds] = useWatch({
    control,
    name: ['name', 'phone', 'ownerId', 'examIds'],
  });
  const isKnown = (phone: string | null) => phone === (edited ?? copied)?.phone;
  const phone = readPhone(typedPhone ?? '').phone ?? null;
  const matches = useDuplicateWatch({ id: leadId, name, phone: isKnown(phone) ? null : phone });

  const store = async (values: Values, allowDuplicate: boolean) => {
    if (edited) await engine.edit(edited, values, { allowDuplicate });
    else {
      const fields = parseInput(leadFieldsSchema, values);
      await engine.submit({ type: 'createLead', leadId, fields, allowDuplicate });
    }
    haptics.success();
  };

  const storeAndLeave = async (values: Values, allowDuplicate: boolean) => {
    await store(values, allowDuplicate);
    // A filter, or another column in view, can hide the new card.
    if (!edited) showToast({ message: t('leads.added') });
    leave(copied && leadId);
  };

  const saveUnlessDuplicate = async (values: Values) => {
    const person = { id: leadId, name: values.name, phone: values.phone ?? null };
    if (person.phone === null || isKnown(person.phone)) return storeAndLeave(values, true);
    const found = await engine.read(db => findDuplicates(db, person));
    if (found.length > 0) setDuplicate({ values, matches: found });
    else await storeAndLeave(values, false);
  };

  const saving = useAction(saveUnlessDuplicate);
  const savingAnyway = useAction((values: Values) => storeAndLeave(values, true));

  const hasUnsavedChanges = formState.isDirty && !isLeaving;
  useKeepUnsaved(() => {
    if (!hasUnsavedChanges || saving.busy || savingAnyway.busy) return null;
    const typed = schemaFor(subject).cast(getValues(), { assert: false });
    const command: LeadCommand = edited
      ? { type: 'editLead', leadId, changes: changedFields(edited, typed) }
      : { type: 'createLead', leadId, fields: { ...typed, phone: typed.phone ?? '' } };
    return { command, opened: edited ?? null };
  });

  const duplicateSheet = duplicate && {
    name: duplicate.values.name,
    matches: duplicate.matches,
    error: savingAnyway.failure,
    onClose: () => setDuplicate(undefined),
    onSaveAnyway: () => savingAnyway.busy || savingAnyway.run(duplicate.values),
    onOpen: ({ id }: Lead) => {
      setDuplicate(undefined);
      // Typed notes wait in the form, one step back.
      if (duplicate.values.notes === (edited?.notes ?? '')) leave(id);
      else navigation.push('LeadDetail', { leadId: id });
    },
    onMerge: async (kept: Lead) => {
      await store(duplicate.values, true);
      // What was typed is a lead of its own by now, and can be merged later from its screen.
      await merge(kept.id, leadId).catch(showFailure);
      leave(kept.id);
    },
  };

  // One that is withdrawn after it was picked stays listed, or it could never be taken off.
  const picked = [ownerId, examIds, edited?.ownerId, edited?.examIds].flat();
  const isListed = ({ retired, value }: (typeof exams)[number]) =>
    !retired || picked.includes(value);

  return {
    control,
    sources,
    owners: members.filter(isListed),
    exams: exams.filter(isListed),
    matches: isLeaving ? [] : matches,
    duplicateSheet: isLeaving ? undefined : duplicateSheet,
    hasUnsavedChanges,
    busy: saving.busy || isLeaving,
    failure: saving.failure,
    save: handleSubmit(saving.run),
  };
}
