import { STAGES } from '@clinic-crm/core/model';

import type { SqlWriter } from './sql';

const add = (amount: 1 | -1, row: 'new' | 'old') =>
  `UPDATE stageCounts SET count = count + ${amount} WHERE stage = ${row}.stage;`;

const TRIGGERS = {
  leadAdded: `INSERT ON leads BEGIN ${add(1, 'new')} END`,
  leadRemoved: `DELETE ON leads BEGIN ${add(-1, 'old')} END`,
  leadMoved: `UPDATE OF stage ON leads BEGIN ${add(-1, 'old')} ${add(1, 'new')} END`,
};

/**
 * Counts each stage's leads once, and has SQLite keep the counts in memory from then on, so that
 * showing a change does not walk the whole clinic.
 */
export async function keepStageCounts(tx: SqlWriter): Promise<void> {
  await tx.run('CREATE TEMP TABLE IF NOT EXISTS stageCounts (stage TEXT PRIMARY KEY, count)');
  await tx.run(
    `INSERT OR REPLACE INTO stageCounts
     SELECT value, (SELECT count(*) FROM leads WHERE stage = value) FROM json_each(?)`,
    [JSON.stringify(STAGES)]
  );
  for (const [name, trigger] of Object.entries(TRIGGERS)) {
    await tx.run(`CREATE TEMP TRIGGER IF NOT EXISTS ${name} AFTER ${trigger}`);
  }
}
