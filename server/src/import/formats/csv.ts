import { parse } from 'csv-parse/sync';

import { refuse } from '../faults';
import { isBlank, type FileContents } from '../rows';
import { decode } from './decode';
import { bodyOf, findHeader, hasContent, NO_HEADER, rowReader, type GridRow } from './grid';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;

interface Parsed {
  rows: GridRow[];
  /** Where a cell opens a quotation mark that nothing closes. */
  unclosedAt?: string;
}

function parseRows(text: string, separator: string, file: string): Parsed {
  const rows: GridRow[] = [];
  let line = 1;
  try {
    parse(text, {
      delimiter: separator,
      relax_column_count: true,
      relax_quotes: true,
      on_record(cells: string[], { lines }) {
        const row = { place: `${file}, line ${line}`, cells };
        if (hasContent(row)) rows.push(row);
        line = lines + 1;
        return null;
      },
    });
    return { rows };
  } catch {
    // With both rules relaxed, this is the parser's only complaint.
    return { rows, unclosedAt: `${file}, line ${line}` };
  }
}

/** The separator that makes a header of one of the first lines; statements are full of all four. */
function separatorOf(text: string, file: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const known = (separator: string) =>
    findHeader(parseRows(sample, separator, file).rows)?.known ?? 0;
  return SEPARATORS.reduce((best, other) => (known(other) > known(best) ? other : best));
}

export function readCsv(bytes: Buffer, file: string): FileContents {
  const text = decode(bytes);
  const separator = separatorOf(text, file);
  const { rows, unclosedAt } = parseRows(text, separator, file);
  const header = findHeader(rows) ?? refuse(file, NO_HEADER);
  const read = rowReader(header);
  const body = bodyOf(rows, header);

  // Some programs end every row with a separator. One wider row has a cell that was cut in two.
  const width = header.row.cells.length;
  const narrowest = body.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const contents = body.map((row) => {
    const { length } = row.cells;
    if (length <= Math.max(width, narrowest) && row.cells.slice(width).every(isBlank)) {
      return read(row);
    }
    const fix = `Put quotation marks around a cell that holds ${JSON.stringify(separator)}.`;
    return { ...read(row), damage: `It has ${length} cells and the header has ${width}. ${fix}` };
  });
  if (unclosedAt) {
    const damage = 'A quotation mark is never closed, so the file cannot be read from here on.';
    contents.push({ ...read({ place: unclosedAt, cells: [] }), damage });
  }
  return { rows: contents, notes: [] };
}
