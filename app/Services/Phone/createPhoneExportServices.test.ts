import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createPhoneExportServices } from './createPhoneExportServices';

const mockFiles = new Map();

jest.mock('./PhoneReportPreview', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  Orientation: { landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async ({ html, base64 }) => ({
    uri: 'inaccessible/Print/1.pdf',
    base64: base64 ? btoa(html) : undefined,
  })),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn((...parts) => {
    const uri = parts.join('/');
    return {
      uri,
      create: () => mockFiles.set(uri, null),
      write: (content, options) =>
        mockFiles.set(uri, options?.encoding === 'base64' ? atob(content) : content),
    };
  }),
}));

const DOCUMENT = { name: 'Clinic_Report', html: '<html>', width: 1191, height: 842 };
const { printer, saveCsvFile } = createPhoneExportServices();

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
});

it('renders the PDF at the paper size', async () => {
  await printer.savePdf(DOCUMENT);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 1191, height: 842 }),
  );
});

it("shares the PDF under the document's name", async () => {
  await printer.savePdf(DOCUMENT);
  const [uri] = shareAsync.mock.lastCall;
  expect([uri, mockFiles.get(uri)]).toEqual(['cache/Clinic_Report.pdf', '<html>']);
});

it('prints the PDF in landscape', async () => {
  await printer.printDocument(DOCUMENT);
  expect(printAsync).toHaveBeenCalledWith({
    uri: 'cache/Clinic_Report.pdf',
    orientation: 'landscape',
  });
});

it('resolves when the print dialog is cancelled', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  printAsync.mockRejectedValueOnce(error);
  await expect(printer.printDocument(DOCUMENT)).rejects.toBe(error);
});

it('shares a CSV file as UTF-8 with its byte order mark', async () => {
  await saveCsvFile({ fileName: 'Clinic.csv', text: '\uFEFFa' });
  const [uri] = shareAsync.mock.lastCall;
  expect([...mockFiles.get(uri)]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});
