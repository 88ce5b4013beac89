import { STAGES, type Source, type Stage } from '@clinic-crm/core/model';

import { IN_LIST, type SqlReader } from './sql';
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

type CardMark = [rowid: number, id: string, anchor: string | null, pending: number];

/**
 * Every column's count and first cards, in two statements. A card of the `earlier` board is not read
 * again while it is the server's row from the same anchor.
 */
export async function readBoard(
  db: SqlReader,
  filters: BoardFilters,
  limitOf: (stage: Stage) => number,
  earlier: BoardColumn[] = []
): Promise<BoardColumn[]> {
  const { counts, marks } = await readOutline(db, filters, limitOf);
  const known = new Map(earlier.flatMap(({ leads }) => leads.map(lead => [lead.id, lead])));
  const leads: VisibleLead[] = [];
  const unread: number[] = [];
  for (const [rowid, id, anchor, pending] of marks) {
    const lead = known.get(id);
    if (lead && !lead.pending && !pending && lead.anchor === anchor) leads.push(lead);
    else unread.push(rowid);
  }
  leads.push(...(await selectLeads(db, `WHERE rowid ${IN_LIST}`, [JSON.stringify(unread)])));
  leads.sort(latestFirst);
  return STAGES.map(stage => ({
    stage,
    count: counts?.[stage] ?? 0,
    leads: leads.filter(lead => lead.stage === stage),
  }));
}

function latestFirst(one: VisibleLead, other: VisibleLead): number {
  if (one.stageChangedAt === other.stageChangedAt) return one.id < other.id ? -1 : 1;
  return one.stageChangedAt > other.stageChangedAt ? -1 : 1;
}

async function readOutline(
  db: SqlReader,
  filters: BoardFilters,
  limitOf: (stage: Stage) => number
) {
  const active = FILTER_TESTS.filter(([name]) => filters[name] !== null);
  const column = `FROM leads WHERE ${['stage = ?', ...active.map(([, test]) => test)].join(' AND ')}`;
  const paramsOf = (stage: Stage) => [stage, ...active.map(([name]) => filters[name])];

  const countOne =
    active.length > 0
      ? `SELECT count(*) ${column}`
      : 'SELECT count FROM stageCounts WHERE stage = ?';
  const firstCards = `SELECT * FROM (SELECT rowid ${column} ORDER BY stageChangedAt DESC LIMIT ?)`;
  const [row] = await db.all<Record<Stage, number> & { marks: string }>(
    `SELECT ${STAGES.map(stage => `(${countOne}) AS "${stage}"`).join(', ')},
       json_group_array(json_array(rowid, id, anchor, pending)) AS marks
     FROM leads WHERE rowid IN (${STAGES.map(() => firstCards).join(' UNION ALL ')})`,
    [...STAGES.flatMap(paramsOf), ...STAGES.flatMap(stage => [...paramsOf(stage), limitOf(stage)])]
  );
  return { counts: row, marks: JSON.parse(row?.marks ?? '[]') as CardMark[] };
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
