import { refuseField } from '../problems';

import {
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
  type ImportOptions,
} from './contract';
import { AREA_CODE, headerKey, headerRank, NAME_ENDINGS, TIME_OF_DAY } from './headers';
import { looksLikePhone } from './phoneCells';
import type { LeadTable } from './table';
import { wordKey } from './words';

const SAMPLED_ROWS = 200;
/** The fields that take every column that names them; the others take the likeliest. */
const LISTS: readonly ImportField[] = ['exams', 'notes'];

/** The mapping that the member chose, with headers turned into positions, or else a guess. */
export function mappingFor(table: LeadTable, chosen: ImportOptions['mapping']): ColumnMapping {
  if (!chosen) return guessMapping(table);
  const keys = table.headers.map(wordKey);
  const positionOf = (column: string | number) => {
    const position = typeof column === 'number' ? column : keys.indexOf(wordKey(column));
    if (position in keys) return position;
    throw refuseField('mapping', 'mapping_unknown_column', { column });
  };
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    if (chosen[field]?.length) mapping[field] = [...new Set(chosen[field].map(positionOf))];
  }
  return mapping;
}

function guessMapping(table: LeadTable): ColumnMapping {
  const keys = table.headers.map(headerKey);
  const matching = (pattern: RegExp) =>
    keys.flatMap((key, column) => (pattern.test(key) ? [column] : []));
  const named = (field: ImportField) =>
    keys
      .map((key, column) => ({ column, rank: headerRank(field, key) }))
      .filter(({ rank }) => rank >= 0)
      .sort((one, other) => one.rank - other.rank)
      .map(({ column }) => column);

  const phones = phoneColumns(table, named('phone'));
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const free = named(field).filter(column => !phones.includes(column));
    if (field !== 'phone' && free.length > 0) {
      mapping[field] = LISTS.includes(field) ? free : free.slice(0, 1);
    }
  }
  if (phones.length > 0) mapping.phone = [...matching(AREA_CODE).slice(0, 1), ...phones];

  const isWholeName = mapping.name?.some(column => headerRank('name', keys[column] ?? '') === 0);
  if (!isWholeName) mapping.name?.push(...NAME_ENDINGS.flatMap(matching));
  for (const date of [mapping.scheduledAt, mapping.createdAt]) {
    date?.push(...matching(TIME_OF_DAY).filter(column => date.includes(column - 1)));
  }
  return mapping;
}

/** Headers alone mislead here: "Contato" may hold names, and "WhatsApp" may hold yes or no. */
function phoneColumns({ headers, rows }: LeadTable, named: number[]): number[] {
  const valuesIn = (column: number) => rows.map(({ cells }) => cells[column] ?? '').filter(Boolean);
  const withPhones = named.filter(column => valuesIn(column).some(looksLikePhone));
  if (withPhones.length > 0) return withPhones;

  const isName = (column: number) => headerRank('name', headerKey(headers[column] ?? '')) >= 0;
  const byHeader = named.filter(column => !isName(column));
  if (byHeader.length > 0) return byHeader.slice(0, 1);

  // A CPF has as many digits as a mobile, so only the way that people write phones counts.
  const isWrittenAsPhone = (value: string) =>
    looksLikePhone(value) && /^[(+]|\d{4}-\d{4}$/.test(value);
  const byContent = headers.findIndex((_, column) => {
    const values = valuesIn(column).slice(0, SAMPLED_ROWS);
    return values.filter(isWrittenAsPhone).length > values.length / 2;
  });
  return byContent < 0 ? [] : [byContent];
}
