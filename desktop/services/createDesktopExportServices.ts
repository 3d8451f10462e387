import type { CsvFile, PrintDocument } from '@Reports/types';
import type { ExportServices } from '@Services/ExportServices';

import { DesktopReportPreview } from './DesktopReportPreview';

const PRINT_FRAME_ID = 'print-frame';
const DOWNLOAD_TIMEOUT_MILLIS = 60_000;

async function openPrintDialog({ name, html }: PrintDocument): Promise<void> {
  // A frame stays until the next print, because `print` can return while its dialog is open.
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  Object.assign(frame.style, { position: 'fixed', top: '0', visibility: 'hidden' });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  // The browser names a saved PDF after the window's title.
  const windowTitle = document.title;
  document.title = name;
  frame.contentWindow?.print();
  document.title = windowTitle;
}

async function downloadCsvFile({ fileName, text }: CsvFile): Promise<void> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_TIMEOUT_MILLIS);
}

export function createDesktopExportServices(): ExportServices {
  return {
    printer: {
      printDocument: openPrintDialog,
      savePdf: openPrintDialog,
      usesPrintDialogForPdf: true,
    },
    saveCsvFile: downloadCsvFile,
    ReportPreview: DesktopReportPreview,
  };
}
