import { detect } from 'chardet';
import iconv from 'iconv-lite';

import { ImportError } from './ImportError';

const EXCERPT_BYTES = 1536;
const SAMPLE_BYTES = 8192;
const LINE_FEED = 0x0a;

/**
 * Repeats the lines around the first non-ASCII byte up to a fixed size. chardet scans its input
 * once for each encoding, and is confident only after several non-ASCII characters.
 */
function takeSample(bytes: Uint8Array): Uint8Array {
  const start = Math.max(bytes.findIndex((byte) => byte > 0x7f) - EXCERPT_BYTES / 2, 0);
  const end = bytes.indexOf(LINE_FEED, start + EXCERPT_BYTES);
  const excerpt = bytes.subarray(start, end === -1 ? undefined : end);
  return new Uint8Array(SAMPLE_BYTES).map((_, index) => excerpt[index % excerpt.length]);
}

export function decodeText(bytes: Uint8Array): string {
  const encoding = detect(takeSample(bytes));
  if (!encoding || !iconv.encodingExists(encoding)) throw new ImportError('unsupportedFormat');
  return iconv.decode(bytes, encoding);
}
