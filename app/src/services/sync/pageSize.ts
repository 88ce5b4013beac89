import { MAX_PAGE_ROWS } from '@clinic-crm/core/sync';

const STEP = 4;
const FEWEST_ROWS = 20;
/** A page that came this quickly leaves the next size room before the request's 15 s are up. */
const QUICK_MS = 2000;

/** Fits a feed's pages to the connection. On a slow one, a full page would time out for ever. */
export class PageSize {
  rows = MAX_PAGE_ROWS;

  noteLost(): void {
    this.rows = Math.max(Math.round(this.rows / STEP), FEWEST_ROWS);
  }

  noteFull(tookMs: number): void {
    if (tookMs < QUICK_MS) this.rows = Math.min(this.rows * STEP, MAX_PAGE_ROWS);
  }
}
