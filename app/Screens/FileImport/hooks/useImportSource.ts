import { useServices } from '@Contexts/RuntimeContext';
import { ImportError } from '@Import/ImportError';
import { assertFileSize } from '@Import/limits';
import type { Steps } from '@Import/steps';
import { toImportError } from '@Import/toImportError';
import type { ImportedSchedule, ImportOptions, TableLayout } from '@Import/types';
import { useIsFocused } from '@react-navigation/native';
import type { PickedFile } from '@Services/DeviceServices';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { runInSlices } from '../runInSlices';

/** A file that has been read, and can be interpreted again with other options. */
export interface ImportSource {
  fileName: string;
  buildSchedule: (options: ImportOptions) => Steps<ImportedSchedule>;
  getLayout: (options: ImportOptions) => TableLayout | null;
}

type SourceState =
  | { status: 'idle'; fileName?: undefined }
  | { status: 'reading'; fileName: string; progress: number }
  | { status: 'failed'; fileName?: string; error: ImportError }
  | { status: 'opened'; source: ImportSource };

export interface SourceActions {
  chooseFile: () => void;
  pasteCells: () => void;
  /** Stops reading and returns to the choice of a file. */
  clearSource: () => void;
}

const IDLE_STATE: SourceState = { status: 'idle' };
const BYTE_ORDER_MARK = '\uFEFF';

async function openSource(
  file: PickedFile,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<ImportSource | null> {
  assertFileSize(file.byteCount);
  const bytes = await file.readBytes();
  const { buildImportedSchedule, getTableLayout, openScheduleFile } = await import('@Import/index');
  const fileName = file.name;
  const openedFile = await runInSlices(openScheduleFile({ fileName, bytes }), signal, onProgress);
  if (!openedFile) return null;
  return {
    fileName,
    buildSchedule: (options) => buildImportedSchedule(openedFile, options),
    getLayout: (options) => getTableLayout(openedFile, options),
  };
}

export function useImportSource(): [SourceState, SourceActions] {
  const { t } = useTranslation();
  const { pickFile, readClipboardText, subscribeToTransfer, reportError } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function readSource(getFile: () => Promise<PickedFile | null>): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let file: PickedFile | null = null;
    try {
      file = await getFile();
      if (!file || signal.aborted) return;
      const fileName = file.name;
      const showProgress = (progress: number): void =>
        setState({ status: 'reading', fileName, progress });
      showProgress(0);
      const source = await openSource(file, signal, showProgress);
      if (source) setState({ status: 'opened', source });
    } catch (error) {
      if (signal.aborted) return;
      setState({
        status: 'failed',
        fileName: file?.name,
        error: toImportError(error, reportError),
      });
    }
  }

  function toCellsFile(text: string): PickedFile {
    if (text.trim() === '') throw new ImportError('emptyClipboard');
    return {
      name: t('fileImport.pastedCells'),
      byteCount: text.length,
      readBytes: async () => new TextEncoder().encode(BYTE_ORDER_MARK + text),
    };
  }

  const handleTransfer = useEffectEvent((content: string | PickedFile) =>
    readSource(async () => (typeof content === 'string' ? toCellsFile(content) : content)),
  );
  const isAwaitingSource = useIsFocused() && (state.status === 'idle' || state.status === 'failed');

  useEffect(() => {
    if (!isAwaitingSource) return undefined;
    return subscribeToTransfer?.((content) => handleTransfer(content));
  }, [isAwaitingSource, subscribeToTransfer]);

  function clearSource(): void {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  return [
    state,
    {
      chooseFile: () => readSource(pickFile),
      pasteCells: () => readSource(async () => toCellsFile(await readClipboardText())),
      clearSource,
    },
  ];
}
