import type { ExportServices } from '@Services/ExportServices';
import { PhoneReportPreview } from '@Services/Phone/PhoneReportPreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

export function createTestExportServices(): ExportServices {
  return {
    printer: {
      printDocument: jest.fn(async () => undefined),
      savePdf: jest.fn(async () => undefined),
      usesPrintDialogForPdf: false,
    },
    saveCsvFile: jest.fn(async () => undefined),
    ReportPreview: PhoneReportPreview,
  };
}
