const TABLE_ROW = /^\s*\|.*\|\s*$/;

export function isTableRow(line: string): boolean {
  return TABLE_ROW.test(line);
}

export function cellsOf(row: string): string[] {
  return row
    .trim()
    .slice(1, -1)
    .split('|')
    .map((cell) => cell.trim());
}

/** The text as it reads on screen, where a table's bars are not shown. */
export function dropTableMarks(text: string): string {
  return text
    .split('\n')
    .map((line) => (isTableRow(line) ? cellsOf(line).join(' ') : line))
    .join('\n');
}
