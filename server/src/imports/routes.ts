import {
  importOptionsSchema,
  type ImportJob,
  type ImportPreview,
  type ImportResult,
  type PreviewRow,
  type SkippedRow,
} from '@clinic-crm/core/imports';
import { stringField } from '@clinic-crm/core/schemas';

import { defineRoute, type RouteGroup } from '../http/route';
import { FLAG, listOf, mapOf, NUMBER, objectShape, TEXT } from '../http/shapes';

import { readLeadFile } from './files';
import { commitImport, previewImport } from './importer';
import { latestJobs } from './jobs';
import { readUpload, type Upload } from './upload';

const place = { row: NUMBER, line: NUMBER };
const jobFields = {
  id: TEXT,
  clinicId: TEXT,
  memberId: TEXT,
  at: TEXT,
  createdCount: NUMBER,
  skippedCount: NUMBER,
  skipped: listOf(objectShape<SkippedRow>({ ...place, repeatsLine: NUMBER })),
  errors: listOf(objectShape<ImportResult['errors'][number]>({ ...place, message: TEXT })),
};
const jobOrPreviewShape = objectShape<ImportJob & ImportPreview>({
  ...jobFields,
  sheets: listOf(TEXT),
  sheet: TEXT,
  columns: listOf(objectShape({ header: TEXT, example: TEXT })),
  mapping: mapOf(listOf(NUMBER)),
  dateOrder: TEXT,
  lacksStage: FLAG,
  lacksDay: FLAG,
  rows: listOf(
    objectShape<PreviewRow>({
      ...place,
      name: TEXT,
      phone: TEXT,
      stage: TEXT,
      createdAt: TEXT,
      unmatched: listOf(TEXT),
    })
  ),
});

export const importRoutes: RouteGroup = ({ now }) => [
  defineRoute({
    method: 'POST',
    url: '/import',
    summary: 'Import a CSV or XLSX file of leads, or preview what that would do',
    access: 'admin',
    bodyKind: 'multipart',
    readParts: readUpload,
    body: importOptionsSchema.shape({ file: stringField().required() }),
    answer: jobOrPreviewShape,
    handle: async ({ request, store, caller: { memberId }, language }) => {
      const { bytes, options } = request.body as Upload;
      const file = await readLeadFile(bytes, options.sheet);
      const run = options.preview ? previewImport : commitImport;
      return run(store, { file, options, memberId, language, at: now() });
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/imports',
    summary: 'List the latest imports',
    access: 'admin',
    answer: objectShape({ imports: listOf(objectShape<ImportJob>(jobFields)) }),
    handle: async ({ store, language }) => ({ imports: await latestJobs(store, language) }),
  }),
];
