import { IMPORT_BATCH_SIZES, needsWrite, splitIntoBatches } from '@pathchitra/functions/domain';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { api } from '../../store/api.js';
import { useServices } from '../useServices.js';

/**
 * Writes the result of `useImportPreview` one batch at a time. `progress` is null until
 * `runImport` is called, then `{ writtenEntries, totalCount, error }`. After an error, `runImport`
 * continues with the batch that failed.
 */
export function useImportRun({ subject, file, options, preview }) {
  const { imports } = useServices();
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(null);
  const isRunning = useRef(false);

  // Leaving the screen stops the import after its current batch.
  useEffect(
    () => () => {
      isRunning.current = false;
    },
    [],
  );

  async function runImport() {
    if (isRunning.current) return;
    isRunning.current = true;
    const pendingEntries = preview.entries.filter(needsWrite);
    let writtenEntries = progress?.writtenEntries ?? [];
    const remainingEntries = pendingEntries.slice(writtenEntries.length);
    const reportProgress = (error = null) =>
      setProgress({ writtenEntries, totalCount: pendingEntries.length, error });

    reportProgress();
    try {
      for (const entries of splitIntoBatches(remainingEntries, IMPORT_BATCH_SIZES[subject])) {
        if (!isRunning.current) break;
        const request = { subject, fileName: file.name, entries, options };
        writtenEntries = [...writtenEntries, ...(await imports.importEntries(request))];
        reportProgress();
      }
    } catch (error) {
      reportProgress(error);
    }
    isRunning.current = false;
    dispatch(api.util.invalidateTags(['Area', 'Audit', 'School', 'User']));
  }

  return { progress, runImport };
}
