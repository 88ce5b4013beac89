import { instantField, interactionFieldsSchema } from '@clinic-crm/core/schemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { InferType } from 'yup';

import { useAction } from '@/hooks/forms/useAction';
import { useKeepUnsaved, usePauseReviews, useSyncEngine } from '@/hooks/sync';
import { useWords } from '@/i18n';
import type { VisibleLead } from '@/services/replica';

const schema = interactionFieldsSchema.shape({ at: instantField().required() });

type Values = InferType<typeof schema>;

export function useInteractionForm(lead: VisibleLead, onSaved: () => void) {
  const engine = useSyncEngine();
  const { t } = useWords();
  usePauseReviews();
  const [openedAt] = useState(() => engine.now());
  const { control, getValues, handleSubmit, setError, formState } = useForm<Values>({
    resolver: yupResolver(schema),
    defaultValues: { type: 'call', text: '', at: openedAt },
  });

  const hasText = formState.dirtyFields.text === true;

  const commandFor = (fields: Omit<Values, 'at'>) =>
    ({ type: 'logInteraction', leadId: lead.id, interactionId: engine.newId(), fields }) as const;

  const save = async ({ at, ...fields }: Values) => {
    if (fields.type === 'note' && fields.text === '') {
      setError('text', { type: 'required' });
      return;
    }
    // A time that was left alone means now, however long the typing took.
    const backdated = at === openedAt ? undefined : at;
    if (backdated && backdated > engine.now()) {
      setError('at', { type: 'worded', message: t('leads.timeInFuture') });
      return;
    }
    await engine.submit(commandFor(fields), { at: backdated, opened: lead });
    onSaved();
  };

  const { busy, failure, run } = useAction(save);

  useKeepUnsaved(() => {
    const { at, ...fields } = getValues();
    return hasText && !busy ? { command: commandFor(fields), opened: lead, at } : null;
  });

  return {
    control,
    busy,
    failure,
    hasText,
    save: handleSubmit(run),
  };
}
