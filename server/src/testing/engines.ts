import type { Engine } from '../db/connection';

const ALL: Engine[] = ['sqlite', 'postgres'];

/** Both, unless `ENGINES=sqlite` or `ENGINES=postgres` narrows a run. */
export const ENGINES = ALL.filter(engine => process.env.ENGINES?.includes(engine) ?? true);
