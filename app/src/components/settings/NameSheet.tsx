import type { newExamBody } from '@clinic-crm/core/accounts';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { BottomSheet, FormText } from '@/components/common';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { useWords } from '@/i18n';

interface NameSheetProps {
  title: string;
  name?: string;
  schema: typeof newExamBody;
  onSave: (name: string) => Promise<void>;
  /** A slow save calls it late, when another sheet may have taken this one's place. */
  onClose: () => void;
}

/** Names a new entry of a list, or renames one. */
export function NameSheet({ title, name = '', schema, onSave, onClose }: NameSheetProps) {
  const { t } = useWords();
  const form = useServerForm(schema, { name }, values => onSave(values.name).then(onClose));
  return (
    <BottomSheet visible title={title} dirty={form.unsaved || form.busy} onClose={onClose}>
      <FormText
        control={form.control}
        name="name"
        label={t('settings.name')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('common.save')} form={form} />
    </BottomSheet>
  );
}
