import { isWaitingForReply } from '../leads';
import type { Instant, Lead, Stage } from '../model';
import { laterOf } from '../time';

export const FUNNEL_STEPS = ['new', 'negotiating', 'scheduled', 'done'] as const;
export type FunnelStep = (typeof FUNNEL_STEPS)[number];

/** How far along the funnel each stage is, as an index into `FUNNEL_STEPS`. */
const DEPTH = { new: 0, negotiating: 1, scheduled: 2, done: 3, aftercare: 3, lost: 0 };

/** The fields of a lead that the figures depend on. None of them names the patient. */
export const FACT_FIELDS = [
  'id',
  'ownerId',
  'source',
  'examIds',
  'origin',
  'createdAt',
  'stage',
  'scheduledAt',
  'lossReason',
  'trail',
  'firstResponseAt',
  'lastInboundAt',
  'lastActionAt',
  'lastContactAt',
  'lastMoveAt',
] as const;
export type FactSource = Pick<Lead, (typeof FACT_FIELDS)[number]>;

/**
 * A lead as the figures see it, with times in milliseconds. It does not depend on the period, the
 * zone or the present, so it can be kept until the lead changes.
 */
export interface LeadFacts extends Pick<
  Lead,
  'id' | 'ownerId' | 'source' | 'examIds' | 'origin' | 'stage' | 'lossReason'
> {
  createdAt: number;
  respondedAt: number | null;
  /** When it first got as far as Scheduled. */
  bookedAt: number | null;
  convertedAt: number | null;
  /** The furthest step that it ever reached, as an index into `FUNNEL_STEPS`. */
  depth: number;
  /** By step, the total of its finished stays there; null if it never left that stage. */
  stays: (number | null)[];
  /** Each time it entered or left Lost, oldest first. */
  lossTurns: number[];
  previousStage: Stage | null;
  /** The message that nobody has acted on yet. */
  waitingSince: number | null;
  /** The last contact or move of a lead that can stall. */
  quietSince: number | null;
  /** The appointment of a lead that is still Scheduled. */
  appointmentAt: number | null;
}

const msOf = (at: Instant | null) => (at === null ? null : Date.parse(at));

/** Deleted leads count nowhere: the caller leaves them out. */
export function factsOf(lead: FactSource): LeadFacts {
  const { bookedAt, convertedAt, depth, stays, lossTurns } = readTrail(lead);
  return {
    id: lead.id,
    ownerId: lead.ownerId,
    source: lead.source,
    examIds: lead.examIds,
    origin: lead.origin,
    stage: lead.stage,
    lossReason: lead.lossReason,
    createdAt: Date.parse(lead.createdAt),
    respondedAt: msOf(lead.firstResponseAt),
    bookedAt,
    convertedAt,
    depth,
    stays,
    lossTurns,
    previousStage: lead.trail.at(-2)?.stage ?? null,
    waitingSince: isWaitingForReply(lead) ? msOf(lead.lastInboundAt) : null,
    quietSince: msOf(quietSince(lead)),
    appointmentAt: lead.stage === 'scheduled' ? msOf(lead.scheduledAt) : null,
  };
}

function readTrail({ trail }: FactSource) {
  const stays: LeadFacts['stays'] = [null, null, null, null];
  const lossTurns: number[] = [];
  let bookedAt: number | null = null;
  let convertedAt: number | null = null;
  let depth = 0;
  let left: Stage | null = null;
  let enteredAt = 0;

  for (const step of trail) {
    const at = Date.parse(step.at);
    if (left !== null && left !== 'lost' && left !== 'aftercare') {
      stays[DEPTH[left]] = (stays[DEPTH[left]] ?? 0) + at - enteredAt;
    }
    if ((step.stage === 'lost') !== (left === 'lost')) lossTurns.push(at);
    depth = Math.max(depth, DEPTH[step.stage]);
    if (depth >= DEPTH.scheduled) bookedAt ??= at;
    if (depth >= DEPTH.done) convertedAt ??= at;
    left = step.stage;
    enteredAt = at;
  }
  return { bookedAt, convertedAt, depth, stays, lossTurns };
}

function quietSince(lead: FactSource): Instant | null {
  if (lead.stage !== 'new' && lead.stage !== 'negotiating') return null;
  const isUntouched = lead.lastActionAt === null && lead.lastContactAt === null;
  if (lead.origin === 'import' && isUntouched) return null;
  return laterOf(lead.lastContactAt, laterOf(lead.lastMoveAt, lead.createdAt));
}
