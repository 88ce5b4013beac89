import type { Stage } from '@clinic-crm/core/model';
import type { LeadChanges } from '@clinic-crm/core/schemas';
import { useState } from 'react';

import { useOnLeadErased, useSyncEngine } from '@/hooks/sync';
import { useWords } from '@/i18n';
import type { VisibleLead } from '@/services/replica';
import { showToast } from '@/utils/toast';

import { showFailure } from './showFailure';

type MoveChanges = LeadChanges & { stage: Stage };

/** What the member is being asked. `lead` is the row as it was when the move began. */
interface MoveQuestion {
  about: 'stage' | 'scheduled' | 'lost';
  lead: VisibleLead;
}

type SaveMove = (lead: VisibleLead, changes: MoveChanges) => Promise<VisibleLead | null>;

/** A move from first intent to Undo, the same for a drop on the board and for "Change stage". */
export function useStageMove(saveMove?: SaveMove) {
  const engine = useSyncEngine();
  const { t, terms } = useWords();
  const [question, setQuestion] = useState<MoveQuestion | null>(null);
  const cancel = () => setQuestion(null);
  useOnLeadErased(question?.lead.id, cancel);

  const undo = (lead: VisibleLead) =>
    engine
      .edit(lead, { undoMove: true })
      .then(() => showToast({ message: t('leads.moveUndone') }), showFailure);

  const commit = async (lead: VisibleLead, changes: MoveChanges) => {
    const moved = await (saveMove ? saveMove(lead, changes) : engine.edit(lead, changes));
    cancel();
    if (moved?.stage !== changes.stage || changes.stage === lead.stage) return;
    // Moving straight back has already dropped a step, so another undo would go too far.
    const addedStep = moved.trail.length > lead.trail.length;
    showToast({
      message: t('leads.movedTo', { stage: terms.stage[changes.stage] }),
      action: addedStep ? { label: t('leads.undo'), onPress: () => undo(moved) } : undefined,
    });
  };

  const moveTo = (lead: VisibleLead, stage: Stage) => {
    if (stage === lead.stage) return;
    if (stage === 'scheduled' || stage === 'lost') setQuestion({ about: stage, lead });
    else commit(lead, { stage }).catch(showFailure);
  };

  return { question, ask: setQuestion, cancel, moveTo, commit, undo };
}

export type StageMove = ReturnType<typeof useStageMove>;
