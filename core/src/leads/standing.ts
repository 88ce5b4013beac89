import type { Lead, Stage } from '../model';

export const isConvertedStage = (stage: Stage): boolean =>
  stage === 'done' || stage === 'aftercare';

/** Still being worked towards an exam. */
export const isOpenStage = (stage: Stage): boolean => !isConvertedStage(stage) && stage !== 'lost';

export const canUndoMove = (lead: Pick<Lead, 'trail'>): boolean => lead.trail.length > 1;

/** The patient wrote last, and no member has done anything on the lead since. */
export function isWaitingForReply({
  lastInboundAt,
  lastActionAt,
}: Pick<Lead, 'lastInboundAt' | 'lastActionAt'>): boolean {
  return lastInboundAt !== null && (lastActionAt === null || lastInboundAt > lastActionAt);
}
