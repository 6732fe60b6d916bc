import { breakJudge } from './breaks';
import { mendSplitWord, type IsWrittenWithHyphen } from './hyphens';
import { tidyTable } from './tables';

// "# de indivíduos" is a number sign, not a heading.
const HEADING_MARK = /^(?:#{2,6} |# (?!\p{Ll}))/u;
const RULE = /^(?:-{3,}|\*{3,}|={3,})$/;

type LineKind = 'blank' | 'heading' | 'piped' | 'prose';

function kindOf(line: string): LineKind {
  if (line === '' || RULE.test(line)) return 'blank';
  if (HEADING_MARK.test(line)) return 'heading';
  return line.includes('|') ? 'piped' : 'prose';
}

interface Run {
  kind: LineKind;
  lines: string[];
}

function addToRuns(runs: Run[], kind: LineKind, line: string): void {
  const last = runs.at(-1);
  if (last?.kind === kind) last.lines.push(line);
  else runs.push({ kind, lines: [line] });
}

/** Groups neighbouring lines of a kind. Piped lines that make no table rejoin the prose. */
function runsOf(lines: string[]): Run[] {
  const candidates: Run[] = [];
  for (const line of lines) addToRuns(candidates, kindOf(line), line);

  const runs: Run[] = [];
  for (const run of candidates) {
    const table = run.kind === 'piped' ? tidyTable(run.lines) : null;
    const kind = run.kind === 'piped' && !table ? 'prose' : run.kind;
    for (const line of table ?? run.lines) addToRuns(runs, kind, line);
  }
  return runs;
}

function joinProse(lines: string[], isWrittenWithHyphen: IsWrittenWithHyphen): string {
  const keepsBreak = breakJudge(lines);
  // A lone `*` marks a footnote; several make a Markdown list.
  const isList = lines.filter((line) => line.startsWith('* ')).length > 1;
  return lines
    .map((source, index) => {
      const line = isList ? source.replace(/^\* /, '• ') : source;
      const next = lines[index + 1];
      if (next === undefined) return line;
      if (keepsBreak(line, next)) return `${line}\n`;
      if (/^[,;.)](?: |$)/.test(next)) return line;
      return mendSplitWord(line, next, isWrittenWithHyphen) ?? `${line} `;
    })
    .join('');
}

/** Undoes the line wrapping of a PDF, and keeps paragraphs, headings, items and table rows. */
export function reflow(text: string, isWrittenWithHyphen: IsWrittenWithHyphen): string {
  const lines = text.split('\n').map((line) => line.trim().replace(/ {2,}/g, ' '));
  if (lines.length === 1) return lines.join('').replace(HEADING_MARK, '');

  return runsOf(lines)
    .map((run) => {
      switch (run.kind) {
        case 'blank':
          return '';
        case 'heading':
          return run.lines.map((line) => line.replace(HEADING_MARK, '')).join('\n');
        case 'piped':
          return run.lines.join('\n');
        case 'prose':
          return joinProse(run.lines, isWrittenWithHyphen);
      }
    })
    .join('\n')
    .trim();
}
