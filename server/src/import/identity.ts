import { collapseSpaces, fold, type Option } from '@exams/core';

import type { ImportedNotice } from './checkNotice';
import type { ImportedQuestion } from './checkQuestion';

export interface QuestionKeys {
  id: string | undefined;
  text: string;
}

type Identified = Pick<ImportedQuestion, 'board' | 'year' | 'examName' | 'importId' | 'statement'>;

/** What makes two rows the same question. The text keeps its case, since `Aa` is not `aa`. */
export function questionKeys(question: Identified & { options: Option[] }): QuestionKeys {
  const { board, year, examName, importId, statement, options } = question;
  const exam = `${fold(board)}\n${year}\n${fold(examName)}`;
  const texts = [statement, ...options.map(({ letter, text }) => letter + text)];
  return {
    id: importId === null ? undefined : `${exam}\n${importId}`,
    text: `${exam}\n${texts.map(collapseSpaces).join('\n').normalize('NFC')}`,
  };
}

export function noticeKey(notice: Pick<ImportedNotice, 'board' | 'year' | 'title'>): string {
  return `${fold(notice.board)}\n${notice.year}\n${fold(notice.title)}`;
}
