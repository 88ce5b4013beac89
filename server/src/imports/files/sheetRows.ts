import { IMPORT_LIMITS, MAX_SHEET_ROWS, type SheetRow } from '@clinic-crm/core/imports';
import { Refusal } from '@clinic-crm/core/problems';

/** A workbook can point many cells at one long text, so the file's size does not bound this. */
const MAX_CHARACTERS = 16_000_000;

export const tooManyColumns = () =>
  new Refusal(413, 'file_too_many_columns', { details: { max: IMPORT_LIMITS.columns } });

/** Collects the rows that say something, within the limits. */
export class SheetRows {
  readonly rows: SheetRow[] = [];
  private characters = 0;

  get isFull(): boolean {
    return this.rows.length >= MAX_SHEET_ROWS;
  }

  add(line: number, cells: readonly (string | undefined)[]): void {
    for (const cell of cells) this.characters += cell?.length ?? 0;
    if (this.characters > MAX_CHARACTERS) throw new Refusal(413, 'file_unpacks_too_large');
    // A row of dashes only divides others.
    if (this.isFull || !cells.some(cell => cell && /[\p{L}\p{N}]/u.test(cell))) return;
    if (cells.slice(IMPORT_LIMITS.columns).some(cell => cell?.trim())) throw tooManyColumns();
    const kept = cells.slice(0, IMPORT_LIMITS.columns);
    this.rows.push({
      line,
      cells: Array.from(kept, cell => cell?.replaceAll('\0', '').trim() ?? ''),
    });
  }
}
