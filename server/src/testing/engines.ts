import type { Engine } from '../db/connection';

export const POSTGRES_VARIABLE = 'TEST_POSTGRES_URL';

const ALL: Engine[] = ['sqlite', 'postgres'];

/** Both, unless `ENGINES=sqlite` or `ENGINES=postgres` narrows a run. */
export const ENGINES = ALL.filter(engine => process.env.ENGINES?.includes(engine) ?? true);
