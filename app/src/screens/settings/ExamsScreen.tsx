import { newExamBody } from '@clinic-crm/core/accounts';
import type { Exam } from '@clinic-crm/core/model';
import { useState } from 'react';

import { FailureBanner } from '@/components/auth/SubmitButton';
import { ActionButton, Panel, SectionHeading, StateMessage } from '@/components/common';
import { EntryRow } from '@/components/settings/EntryRow';
import { NameSheet } from '@/components/settings/NameSheet';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { useExamCatalog } from '@/hooks/settings/useCatalogs';
import { useWords } from '@/i18n';

export function ExamsScreen() {
  const { t } = useWords();
  const { offered, archived, saveName, toggleArchived } = useExamCatalog();
  const [naming, setNaming] = useState<{ exam?: Exam }>();

  const section = (title: string, exams: Exam[]) =>
    exams.length > 0 && (
      <>
        <SectionHeading title={title} count={exams.length} />
        <Panel variant="list">
          {exams.map(exam => (
            <EntryRow
              key={exam.id}
              name={exam.name}
              onRename={() => setNaming({ exam })}
              action={{
                icon: exam.archived ? 'arrow-undo-outline' : 'archive-outline',
                label: t(exam.archived ? 'settings.restore' : 'settings.archive', {
                  name: exam.name,
                }),
                onPress: () => toggleArchived.run(exam),
              }}
            />
          ))}
        </Panel>
      </>
    );

  return (
    <SettingsPage
      title={t('settings.exams')}
      footer={
        <>
          <FailureBanner message={toggleArchived.failure} />
          <ActionButton icon="add" label={t('settings.addExam')} onPress={() => setNaming({})} />
        </>
      }
    >
      {offered.length + archived.length === 0 && (
        <StateMessage
          icon="flask-outline"
          title={t('settings.noExams')}
          message={t('settings.noExamsMessage')}
        />
      )}
      {section(t('settings.offered'), offered)}
      {section(t('settings.archived'), archived)}
      {naming && (
        <NameSheet
          title={t(naming.exam ? 'settings.renameExam' : 'settings.addExam')}
          name={naming.exam?.name}
          schema={newExamBody}
          onSave={name => saveName(naming.exam, name)}
          onClose={() => setNaming(open => (open === naming ? undefined : open))}
        />
      )}
    </SettingsPage>
  );
}
