import { showToast } from '@Components/Toast';
import { useServices } from '@Contexts/RuntimeContext';
import { useState } from 'react';

interface ExportJob<Name> {
  runningJob: Name | null;
  runJob: (name: Name, job: () => Promise<void>) => Promise<void>;
}

/** Tracks the running export, and shows `failureMessage` when it fails. */
export function useExportJob<Name extends string>(failureMessage: string): ExportJob<Name> {
  const { reportError } = useServices();
  const [runningJob, setRunningJob] = useState<Name | null>(null);

  async function runJob(name: Name, job: () => Promise<void>): Promise<void> {
    setRunningJob(name);
    try {
      // Lets the busy state render before a large document blocks the thread.
      await new Promise((resolve) => setTimeout(resolve, 0));
      await job();
    } catch (error) {
      reportError(error);
      showToast({ message: failureMessage, isError: true });
    }
    setRunningJob(null);
  }

  return { runningJob, runJob };
}
