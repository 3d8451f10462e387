import { CFB } from '@e965/xlsx';

import { ImportError } from '../ImportError';

/** SheetJS needs about 650 bytes for each filled cell of an Excel 97–2003 workbook. */
const MAX_FILLED_CELL_COUNT = 300_000;
const RECORD_HEADER_BYTES = 4;
/** The BIFF records Formula, LabelSst, Number, Label, BoolErr and RK. */
const CELL_RECORD_TYPES = new Set([0x06, 0xfd, 0x203, 0x204, 0x205, 0x27e]);
/** The MulRk record, which holds adjacent numbers. */
const NUMBER_RUN_RECORD_TYPE = 0xbd;
const BYTES_PER_RUN_NUMBER = 6;

/** Counts the filled cells of an XLS file by its record headers, without parsing them. */
export function assertXlsCellCount(bytes: Uint8Array): void {
  const stream: ArrayLike<number> =
    CFB.find(CFB.read(bytes, { type: 'array' }), 'Workbook')?.content ?? [];
  const readUint16 = (offset: number): number => stream[offset] | (stream[offset + 1] << 8);
  let cellCount = 0;
  for (let offset = 0; offset < stream.length;) {
    const type = readUint16(offset);
    const length = readUint16(offset + 2);
    if (CELL_RECORD_TYPES.has(type)) cellCount++;
    if (type === NUMBER_RUN_RECORD_TYPE) cellCount += length / BYTES_PER_RUN_NUMBER - 1;
    if (cellCount > MAX_FILLED_CELL_COUNT) throw new ImportError('cellLimit');
    offset += RECORD_HEADER_BYTES + length;
  }
}
