import { clinicChangesBody, type ClinicChanges } from '@clinic-crm/core/accounts';
import { LIMITS, type Exam } from '@clinic-crm/core/model';
import { useState } from 'react';

import { useAction } from '@/hooks/forms/useAction';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { useDirectory } from '@/hooks/sync';
import { settingsCalls } from '@/services/accounts/settingsCalls';
import { byName } from '@/utils/byName';

import { useSaving } from './useSaving';

export function useExamCatalog() {
  const exams = [...useDirectory().exams].sort(byName);
  const save = useSaving();
  return {
    offered: exams.filter(({ archived }) => !archived),
    archived: exams.filter(({ archived }) => archived),
    saveName: (exam: Exam | undefined, name: string) =>
      save(exam ? settingsCalls.changeExam(exam.id, { name }) : settingsCalls.addExam(name)),
    toggleArchived: useAction(({ id, archived }: Exam) =>
      save(settingsCalls.changeExam(id, { archived: !archived }))
    ),
  };
}

export function useLossReasons() {
  const reasons = useDirectory().clinic.lossReasons;
  const save = useSaving();
  return {
    reasons,
    canAdd: reasons.length < LIMITS.lossReasons,
    saveName: (replaces: string | undefined, name: string) =>
      save(settingsCalls.editLossReasons({ replaces, name })),
    remove: useAction((replaces: string) => save(settingsCalls.editLossReasons({ replaces }))),
  };
}

/** Sends only the fields that were edited here, since another admin may have changed the rest. */
export function useClinicDetails() {
  const { name, timeZone } = useDirectory().clinic;
  const save = useSaving();
  const [shown, setShown] = useState<ClinicChanges>({ name, timeZone });
  return useServerForm(clinicChangesBody.omit(['lossReasons']), shown, async typed => {
    const ifEdited = (field: keyof typeof typed) =>
      typed[field] === shown[field] ? undefined : typed[field];
    await save(
      settingsCalls.changeClinic({ name: ifEdited('name'), timeZone: ifEdited('timeZone') })
    );
    setShown(typed);
  });
}
