import { useServices } from '@Contexts/RuntimeContext';
import type { ImportError } from '@Import/ImportError';
import { toImportError } from '@Import/toImportError';
import type { ImportedSchedule, ImportOptions } from '@Import/types';
import { useEffect, useState } from 'react';

import { runInSlices } from '../runInSlices';
import type { ImportSource } from './useImportSource';

interface Outcome {
  options?: ImportOptions;
  schedule?: ImportedSchedule;
  error?: ImportError;
}

interface ImportResult extends Omit<Outcome, 'options'> {
  /** True while `schedule` or `error` still belongs to earlier options. */
  isPending: boolean;
  progress: number;
}

/** Interprets `source` again whenever `options` changes. */
export function useImportResult(source: ImportSource, options: ImportOptions): ImportResult {
  const { reportError } = useServices();
  const [outcome, setOutcome] = useState<Outcome>({});
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    runInSlices(source.buildSchedule(options), controller.signal, setProgress).then(
      (schedule) => schedule && setOutcome({ options, schedule }),
      (error) => setOutcome({ options, error: toImportError(error, reportError) }),
    );
    return () => controller.abort();
  }, [options, reportError, source]);

  const { schedule, error } = outcome;
  return { schedule, error, isPending: outcome.options !== options, progress };
}
