// SheetJS reports no cell alignment, so the indents that Excel's "Increase Indent" button sets are
// read from the parts of the XLSX archive.
import { utils } from '@e965/xlsx';
import { strFromU8, type Unzipped } from 'fflate';

type Attributes = Record<string, string | undefined>;

/** By zero-based row, then by column. */
export type SheetIndents = Map<number, number[]>;

function readPart(parts: Unzipped, path: string): string {
  return path in parts ? strFromU8(parts[path]) : '';
}

function parseAttributes(markup: string): Attributes {
  const matches = [...markup.matchAll(/\s(?:\w+:)?(\w+)="([^"]*)"/g)];
  return Object.fromEntries(matches.map(([, name, value]) => [name, value]));
}

function listTags(xml: string, name: string): Attributes[] {
  return (xml.match(new RegExp(`<${name}\\s[^<>]*>`, 'g')) ?? []).map(parseAttributes);
}

/** Returns the indent of each cell format. */
function readFormatIndents(parts: Unzipped): number[] {
  const cellFormats = readPart(parts, 'xl/styles.xml').split(/<\/?cellXfs/)[1] ?? '';
  return cellFormats
    .split('<xf')
    .slice(1)
    .map((format) => Number(parseAttributes(format).indent ?? 0));
}

/** Returns the path of each sheet's part, in the workbook's order. */
function listSheetPaths(parts: Unzipped): string[] {
  const relationships = listTags(readPart(parts, 'xl/_rels/workbook.xml.rels'), 'Relationship');
  const targetsById = new Map(relationships.map(({ Id, Target }) => [Id, Target]));
  return listTags(readPart(parts, 'xl/workbook.xml'), 'sheet').map(({ id }) => {
    const target = targetsById.get(id) ?? '';
    return target.startsWith('/') ? target.slice(1) : `xl/${target}`;
  });
}

/** Returns the indents of each sheet, in the workbook's order; nothing when no format has one. */
export function readIndents(parts: Unzipped): SheetIndents[] {
  const formatIndents = readFormatIndents(parts);
  if (!formatIndents.some((indent) => indent > 0)) return [];
  return listSheetPaths(parts).map((path) => {
    const indents: SheetIndents = new Map();
    const cellMatches = readPart(parts, path).matchAll(/<c r="([A-Z]{1,3}\d+)"[^<>]*? s="(\d+)"/g);
    for (const [, address, formatIndex] of cellMatches) {
      const indent = formatIndents[Number(formatIndex)];
      if (!indent) continue;
      const { r: rowIndex, c: columnIndex } = utils.decode_cell(address);
      const rowIndents = indents.get(rowIndex) ?? [];
      rowIndents[columnIndex] = indent;
      indents.set(rowIndex, rowIndents);
    }
    return indents;
  });
}
