import type { CsvFile, PrintDocument } from '@Reports/types';
import type { ComponentType } from 'react';

/** Both functions also resolve when the user cancels the system's dialog. */
export interface Printer {
  printDocument: (printDocument: PrintDocument) => Promise<void>;
  savePdf: (printDocument: PrintDocument) => Promise<void>;
  /** True when `savePdf` opens the print dialog, where the user must choose PDF as destination. */
  usesPrintDialogForPdf: boolean;
}

export interface ReportPreviewProps {
  html: string;
  /** A thumbnail neither scrolls nor zooms. */
  isThumbnail?: boolean;
}

export interface ExportServices {
  printer: Printer;
  saveCsvFile: (file: CsvFile) => Promise<void>;
  /** Fills its parent. It runs no script and follows no link. */
  ReportPreview: ComponentType<ReportPreviewProps>;
}
