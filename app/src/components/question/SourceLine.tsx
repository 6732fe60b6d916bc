import type { Question } from '@exams/core';

import { joinFacts } from '../../lib/formatting';
import { Type } from '../Type';

export function SourceLine({ question }: { question: Question }) {
  return (
    <Type testID="question-source" variant="caption" tone="muted">
      {joinFacts(question.boardAcronym, question.year, question.examName)}
    </Type>
  );
}
