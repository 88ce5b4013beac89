import { MAX_PAGE_ROWS } from '@clinic-crm/core/sync';

const STEP = 4;
const FEWEST_ROWS = 20;
/** A first sync stores one page while the next travels, which small pages overlap best. */
const FIRST_ROWS = 1250;
const MOST_ROWS_ADDED = 500;
/** A page that came this quickly leaves the next size room before the request's 15 s are up. */
const QUICK_MS = 2000;

/** Fits a feed's pages to the connection. On a slow one, a full page would time out for ever. */
export class PageSize {
  rows = FIRST_ROWS;

  noteLost(): void {
    this.rows = Math.max(Math.round(this.rows / STEP), FEWEST_ROWS);
  }

  noteFull(tookMs: number): void {
    if (tookMs >= QUICK_MS) return;
    this.rows = Math.min(this.rows * STEP, this.rows + MOST_ROWS_ADDED, MAX_PAGE_ROWS);
  }
}
