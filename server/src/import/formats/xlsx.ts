import { readXlsx, type Cell as SheetCell, type Sheet } from 'hucre/xlsx';
import { format } from 'numfmt';

import { subscript, superscript } from '../../tidy/scripts';
import { refuse } from '../faults';
import type { Cell, FileContents } from '../rows';
import { bodyOf, findHeader, hasContent, NO_HEADER, rowReader, type GridRow } from './grid';

const RETYPE = 'Format the cell as text and type it again';

function shownNumber(value: number, pattern = 'General'): Cell {
  // General would round to the column's width, and turn a long id into 1,23457E+11.
  if (/^(General|@)$/i.test(pattern)) {
    return String(Number(value.toPrecision(15))).replace('.', ',');
  }
  try {
    return format(pattern, value, { locale: 'pt-BR' }).trim();
  } catch {
    return { cause: `The number ${value} has a format that cannot be read. ${RETYPE}` };
  }
}

function shownRun({ text, font }: NonNullable<SheetCell['richText']>[number]): string {
  if (!font?.vertAlign) return text;
  const shift = { superscript, subscript }[font.vertAlign] as typeof subscript | undefined;
  return shift?.(text) ?? text;
}

/** A cell as a Brazilian spreadsheet shows it: `0,5`, `25%`, `10⁻³`. */
function shownCell(value: SheetCell['value'], details: SheetCell | undefined): Cell {
  if (details?.richText) return details.richText.map(shownRun).join('');
  if (typeof value === 'number') return shownNumber(value, details?.style?.numFmt);
  if (typeof value === 'boolean') return value ? 'Verdadeiro' : 'Falso';
  if (value instanceof Date) {
    return { cause: `The spreadsheet made a date or a time of it, as it does of 1/4. ${RETYPE}` };
  }
  if (value === null && details?.type === 'formula') {
    return { cause: `It is a formula with no saved result. ${RETYPE}` };
  }
  return value ?? '';
}

function gridOf(sheet: Sheet, sheetPlace: string): GridRow[] {
  const rows = sheet.rows.map((values, row) => ({
    place: `${sheetPlace}, row ${row + 1}`,
    cells: values.map((value, column) => shownCell(value, sheet.cells?.get(`${row},${column}`))),
  }));
  // A cell merged downwards, such as one board for many questions, is stored in its first row only.
  for (const { startRow, endRow, startCol } of sheet.merges ?? []) {
    const [first, ...others] = rows.slice(startRow, endRow + 1);
    for (const row of others.filter(hasContent)) row.cells[startCol] = first?.cells[startCol] ?? '';
  }
  return rows.filter(hasContent);
}

/** Reads every visible sheet that has a header. */
export async function readWorkbook(bytes: Buffer, file: string): Promise<FileContents> {
  const { sheets } = await readXlsx(bytes, { readStyles: true }).catch((error: Error) =>
    refuse(file, `This is not a readable XLSX workbook: ${error.message}`),
  );

  const tables: FileContents['rows'][] = [];
  const notes: FileContents['notes'] = [];
  for (const sheet of sheets) {
    const place = sheets.length > 1 ? `${file}, sheet ${JSON.stringify(sheet.name)}` : file;
    const grid = gridOf(sheet, place);
    const header = findHeader(grid);
    if (grid.length === 0) continue;
    if (sheet.hidden || sheet.veryHidden) notes.push({ place, message: 'Left out: it is hidden.' });
    else if (!header) notes.push({ place, message: 'Left out: it has no header row.' });
    else tables.push(bodyOf(grid, header).map(rowReader(header)));
  }
  if (tables.length === 0) refuse(file, NO_HEADER);
  return { rows: tables.flat(), notes };
}
