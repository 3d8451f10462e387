import type { CsvFile, PrintDocument } from '@Reports/types';
import { File, Paths } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { ExportServices } from '../ExportServices';
import { PhoneReportPreview } from './PhoneReportPreview';

/** iOS rejects with this code when the print dialog is closed. Android resolves. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function createCacheFile(fileName: string): File {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  return file;
}

/** Returns the URI of a PDF in the cache. Both platforms default to no margins. */
async function writePdf({ name, html, width, height }: PrintDocument): Promise<string> {
  // Without `textZoom`, Android applies the system's font scale to the pages.
  const { base64 } = await printToFileAsync({ html, width, height, textZoom: 100, base64: true });
  if (!base64) throw new Error('printToFileAsync returned no base64 content.');
  // Expo Go on Android denies access to the file that expo-print wrote, so it cannot be moved.
  const file = createCacheFile(`${name}.pdf`);
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}

/** Prints the PDF, because Android would lay HTML out again for the printer's default paper. */
async function printPdf(printDocument: PrintDocument): Promise<void> {
  const uri = await writePdf(printDocument);
  try {
    await printAsync({ uri, orientation: Orientation.landscape });
  } catch (error) {
    if ((error as { code?: string }).code !== PRINT_CANCELLED_CODE) throw error;
  }
}

async function sharePdf(printDocument: PrintDocument): Promise<void> {
  const uri = await writePdf(printDocument);
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

async function shareCsvFile({ fileName, text }: CsvFile): Promise<void> {
  const file = createCacheFile(fileName);
  // Bytes, because a native string conversion may drop the byte order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function createPhoneExportServices(): ExportServices {
  return {
    printer: { printDocument: printPdf, savePdf: sharePdf, usesPrintDialogForPdf: false },
    saveCsvFile: shareCsvFile,
    ReportPreview: PhoneReportPreview,
  };
}
