import { clinicChangesBody, lossReasonSchema } from '@clinic-crm/core/accounts';
import { LIMITS, type Exam } from '@clinic-crm/core/model';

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
  const saveList = (lossReasons: string[]) => save(settingsCalls.changeClinic({ lossReasons }));
  const without = (reason: string | undefined) => reasons.filter(each => each !== reason);
  return {
    reasons,
    canAdd: reasons.length < LIMITS.lossReasons,
    schemaFor: (reason: string | undefined) => lossReasonSchema(without(reason)),
    saveName: (reason: string | undefined, name: string) =>
      saveList(
        reason !== undefined && reasons.includes(reason)
          ? reasons.map(each => (each === reason ? name : each))
          : [...reasons, name]
      ),
    remove: useAction((reason: string) => saveList(without(reason))),
  };
}

export function useClinicDetails() {
  const { name, timeZone } = useDirectory().clinic;
  const save = useSaving();
  return useServerForm(clinicChangesBody.omit(['lossReasons']), { name, timeZone }, changes =>
    save(settingsCalls.changeClinic(changes))
  );
}
