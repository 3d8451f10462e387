import { detect } from 'chardet';
import iconv from 'iconv-lite';

import { ImportError } from './ImportError';

/** chardet scans its input once for each encoding, so a large file is judged by a sample. */
const SAMPLE_BYTES = 8192;

export function decodeText(bytes: Uint8Array): string {
  const firstNonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f);
  const sampleStart = Math.max(firstNonAsciiIndex - SAMPLE_BYTES / 2, 0);
  const encoding = detect(bytes.subarray(sampleStart, sampleStart + SAMPLE_BYTES));
  if (!encoding || !iconv.encodingExists(encoding)) throw new ImportError('unsupportedFormat');
  return iconv.decode(bytes, encoding);
}
