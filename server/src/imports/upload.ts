import {
  fileTooLarge,
  importOptionsSchema,
  MAX_IMPORT_BYTES,
  type ImportOptions,
} from '@clinic-crm/core/imports';
import { Refusal, refuseField } from '@clinic-crm/core/problems';
import { parseInput } from '@clinic-crm/core/schemas';
import type { FastifyRequest } from 'fastify';

import { codeOf } from '../db/faults';

const limits = { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 20, fieldSize: 16 * 1024 };

export interface Upload {
  bytes: Buffer;
  options: ImportOptions;
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const fields = new Map<string, unknown>();
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.isMultipart() ? request.parts({ limits }) : []) {
      if (part.type === 'file') bytes = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    const isTooLarge = error instanceof Error && codeOf(error) === 'FST_REQ_FILE_TOO_LARGE';
    throw isTooLarge ? fileTooLarge() : new Refusal(400, 'malformed_request');
  }
  if (!bytes) throw refuseField('file', 'file_missing');
  return { bytes, options: parseInput(importOptionsSchema, Object.fromEntries(fields)) };
}
