import { describeMove } from '../labels';
import type { Instant, Interaction, Lead, Stage, StageMove, TrailStep } from '../model';
import { refuseField } from '../problems';
import type { LeadChanges } from '../schemas';
import { laterOf, MINUTE_MS } from '../time';

import { commandRowId } from './ids';
import { noteActivity } from './leadRow';
import type { LeadRows, RuleContext } from './outcome';
import { remindersAfterMove } from './reminderRules';

/** Moving straight back within this time corrects a slip, so it counts as an undo. */
const SLIP_MS = 5 * MINUTE_MS;

type StepDetails = Pick<TrailStep, 'scheduledAt' | 'lossReason'>;

interface TrailChange {
  trail: TrailStep[];
  undo: boolean;
}

/** Applies the stage part of an edit, or returns null when it moves nothing. */
export function moveLead(
  { lead, reminders }: LeadRows,
  changes: LeadChanges,
  context: RuleContext
): (LeadRows & { interaction: Interaction }) | null {
  const asksForMove =
    changes.undoMove || changes.stage || changes.scheduledAt || changes.lossReason;
  if (!asksForMove) return null;
  const id = commandRowId(context, 'move');
  if (lead.lastMoveId === id) return null;

  const at = laterOf(lead.lastMoveAt ?? lead.stageChangedAt, context.at);
  const change = changes.undoMove
    ? undoneTrail(lead, changes)
    : nextTrail(lead, changes, at, context);
  const step = change?.trail.at(-1);
  if (!change || !step) return null;

  const { stage, at: stageChangedAt, ...details } = step;
  const move: StageMove = {
    from: lead.stage,
    to: stage,
    ...details,
    ...(change.undo && { undo: true }),
  };
  const interaction: Interaction = {
    id,
    clinicId: lead.clinicId,
    leadId: lead.id,
    memberId: context.memberId,
    type: 'stage_change',
    text: describeMove(move, context.clinic.timeZone, 'en'),
    at,
    move,
  };
  const moved = noteActivity(
    { ...lead, ...stageColumns(change.trail), stage, stageChangedAt },
    interaction
  );
  return {
    lead: moved,
    reminders: remindersAfterMove(moved, reminders, change.undo, { ...context, at }),
    interaction,
  };
}

export function stageColumns(
  trail: TrailStep[]
): Pick<Lead, 'trail' | 'scheduledAt' | 'lossReason'> {
  return {
    trail,
    scheduledAt: trail.filter(step => step.scheduledAt).at(-1)?.scheduledAt ?? null,
    lossReason: trail.at(-1)?.lossReason ?? null,
  };
}

function undoneTrail(lead: Lead, changes: LeadChanges): TrailChange {
  if (changes.stage || changes.scheduledAt || changes.lossReason)
    throw refuseField('undoMove', 'undo_with_move');
  if (lead.trail.length < 2) throw refuseField('undoMove', 'nothing_to_undo');
  return { trail: lead.trail.slice(0, -1), undo: true };
}

function nextTrail(
  lead: Lead,
  changes: LeadChanges,
  at: Instant,
  context: RuleContext
): TrailChange | null {
  const { trail } = lead;
  const stage = changes.stage ?? lead.stage;
  const details = stepDetails(lead, stage, changes, context);

  if (stage === lead.stage) {
    const isSame =
      (details.scheduledAt ?? lead.scheduledAt) === lead.scheduledAt &&
      (details.lossReason ?? lead.lossReason) === lead.lossReason;
    return isSame
      ? null
      : {
          trail: [...trail.slice(0, -1), { stage, at: lead.stageChangedAt, ...details }],
          undo: false,
        };
  }
  const previous = trail.at(-2);
  const justMoved =
    lead.lastMoveAt === lead.stageChangedAt &&
    Date.parse(at) - Date.parse(lead.stageChangedAt) <= SLIP_MS;
  if (previous?.stage === stage && justMoved) {
    return { trail: [...trail.slice(0, -2), { ...previous, ...details }], undo: true };
  }
  return { trail: [...trail, { stage, at, ...details }], undo: false };
}

function stepDetails(
  lead: Lead,
  stage: Stage,
  { scheduledAt, lossReason }: LeadChanges,
  { clinic }: RuleContext
): StepDetails {
  const entering = stage !== lead.stage;
  if (lossReason && stage !== 'lost' && lossReason !== lead.lossReason) {
    throw refuseField('lossReason', 'loss_reason_not_lost');
  }
  if (scheduledAt && stage !== 'scheduled' && scheduledAt !== lead.scheduledAt) {
    throw refuseField('scheduledAt', 'appointment_not_scheduled');
  }
  if (stage === 'scheduled') {
    if (scheduledAt) return { scheduledAt };
    if (entering) throw refuseField('scheduledAt', 'appointment_required');
  }
  if (stage === 'lost') {
    if (lossReason && lossReason !== lead.lossReason && !clinic.lossReasons.includes(lossReason)) {
      throw refuseField('lossReason', 'loss_reason_unknown');
    }
    if (lossReason) return { lossReason };
    if (entering) throw refuseField('lossReason', 'loss_reason_required');
  }
  return {};
}
