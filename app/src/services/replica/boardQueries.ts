import { STAGES, type Source, type Stage } from '@clinic-crm/core/model';

import type { SqlReader } from './sql';
import { selectLeads, type VisibleLead } from './visibleRows';

export interface BoardFilters {
  ownerId: string | null;
  source: Source | null;
  examId: string | null;
}

export interface BoardColumn {
  stage: Stage;
  /** All the stage's leads that pass the filters, loaded or not. */
  count: number;
  /** The latest to arrive in the stage come first. */
  leads: VisibleLead[];
}

const FILTER_TESTS = [
  ['ownerId', 'ownerId = ?'],
  ['source', 'source = ?'],
  ['examId', 'instr(examIds, ?)'],
] as const;

/** Every column's count and first cards, in two statements. */
export async function readBoard(
  db: SqlReader,
  filters: BoardFilters,
  limitOf: (stage: Stage) => number
): Promise<BoardColumn[]> {
  const active = FILTER_TESTS.filter(([name]) => filters[name] !== null);
  const column = `FROM leads WHERE ${['stage = ?', ...active.map(([, test]) => test)].join(' AND ')}`;
  const paramsOf = (stage: Stage) => [stage, ...active.map(([name]) => filters[name])];

  const countOne =
    active.length > 0
      ? `SELECT count(*) ${column}`
      : 'SELECT count FROM stageCounts WHERE stage = ?';
  const [counts] = await db.all<Record<Stage, number>>(
    `SELECT ${STAGES.map(stage => `(${countOne}) AS "${stage}"`).join(', ')}`,
    STAGES.flatMap(paramsOf)
  );
  const firstCards = `SELECT * FROM (SELECT rowid ${column} ORDER BY stageChangedAt DESC LIMIT ?)`;
  const leads = await selectLeads(
    db,
    `WHERE rowid IN (${STAGES.map(() => firstCards).join(' UNION ALL ')})
     ORDER BY stageChangedAt DESC, id`,
    STAGES.flatMap(stage => [...paramsOf(stage), limitOf(stage)])
  );
  return STAGES.map(stage => ({
    stage,
    count: counts?.[stage] ?? 0,
    leads: leads.filter(lead => lead.stage === stage),
  }));
}

/** The board as it will be once a move that is being stored is read back. */
export function withLeadMoved(columns: BoardColumn[], moved: VisibleLead): BoardColumn[] {
  const from = columns.find(({ leads }) => leads.some(({ id }) => id === moved.id));
  if (!from || from.stage === moved.stage) return columns;
  return columns.map(column => {
    const { stage, count, leads } = column;
    if (stage === moved.stage) return { stage, count: count + 1, leads: [moved, ...leads] };
    if (column !== from) return column;
    return { stage, count: count - 1, leads: leads.filter(({ id }) => id !== moved.id) };
  });
}
