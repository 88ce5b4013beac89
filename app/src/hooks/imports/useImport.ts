import {
  assignColumn,
  type ImportField,
  type ImportJob,
  type ImportOptions,
  type ColumnMapping,
} from '@clinic-crm/core/imports';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAction } from '@/hooks/forms/useAction';
import { useIsOnline, useSyncEngine } from '@/hooks/sync';
import { ApiFailure, describeError } from '@/services/api';
import { importCalls } from '@/services/imports/importCalls';
import type { PickedFile } from '@/services/imports/pickedFile';
import { pickSpreadsheet } from '@/services/imports/pickSpreadsheet';
import { haptics } from '@/utils/haptics';

/** Picks a file, and remembers the finished import that is on show. */
export function useImport() {
  const [file, setFile] = useState<PickedFile>();
  const [job, setJob] = useState<ImportJob>();
  useEffect(() => () => file?.discard(), [file]);

  const picking = useAction(async () => {
    const picked = await pickSpreadsheet();
    if (picked) setFile(picked);
  });
  const earlier = useQuery({
    queryKey: ['imports', job?.id],
    queryFn: importCalls.earlier,
    enabled: !job,
  });
  return {
    isOnline: useIsOnline(),
    file,
    pick: picking.run,
    pickFailure: picking.failure,
    earlier: earlier.data ?? [],
    job,
    show: (finished?: ImportJob) => {
      setFile(undefined);
      setJob(finished);
    },
  };
}

type Choices = Omit<ImportOptions, 'mapping' | 'preview'> & { mapping?: ColumnMapping };

/** One file on its way in: the member's choices, the server's preview of them, and the import itself. */
export function useFileImport(file: PickedFile, onFinished: (job: ImportJob) => void) {
  const engine = useSyncEngine();
  // Each set of choices has an id: it names its preview, and is the import's idempotency key.
  const [asked, setAsked] = useState<{ id: string; choices: Choices }>(() => ({
    id: engine.newId(),
    choices: {},
  }));
  const [editedMapping, setEditedMapping] = useState<ColumnMapping>();
  const [sent, setSent] = useState(0);

  const previewing = useQuery({
    queryKey: ['importPreview', asked.id],
    queryFn: () => importCalls.preview(file, asked.choices),
    staleTime: Infinity,
    gcTime: 0,
  });
  // The last good preview stays on show while the next one loads or fails.
  const [preview, setPreview] = useState(previewing.data);
  if (previewing.data && previewing.data !== preview) setPreview(previewing.data);
  const mapping = editedMapping ?? preview?.mapping ?? {};

  const importing = useAction(async () => {
    setSent(0);
    const job = await importCalls.commit(file, asked.choices, asked.id, setSent);
    await engine.syncNow();
    haptics.success();
    onFinished(job);
  });
  const choose = (changes: Choices) => {
    importing.reset();
    setAsked(({ choices }) => ({ id: engine.newId(), choices: { ...choices, ...changes } }));
  };

  return {
    preview,
    isCurrent: previewing.isSuccess,
    loading: previewing.isFetching,
    previewFailure: previewing.error ? describeError(previewing.error) : undefined,
    canRetry: previewing.error instanceof ApiFailure && (previewing.error.status ?? 500) >= 429,
    retryPreview: () => previewing.refetch(),
    choices: asked.choices,
    choose,
    chooseSheet: (sheet: string) => {
      setEditedMapping(undefined);
      choose({ sheet, mapping: undefined });
    },
    mapping,
    assign: (column: number, field: ImportField | undefined) =>
      setEditedMapping(assignColumn(mapping, column, field)),
    /** Every preview uploads the file, so the columns are sent once they are all matched. */
    applyMapping: () => {
      if (editedMapping !== asked.choices.mapping) choose({ mapping: editedMapping });
    },
    confirm: importing.run,
    importing: importing.busy,
    importFailure: importing.failure,
    sent,
  };
}

export type FileImport = ReturnType<typeof useFileImport>;
