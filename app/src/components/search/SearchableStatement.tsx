import type { Question } from '@exams/core';

import { openTextSearch } from '../../stores/search';
import { Type } from '../Type';

interface Props {
  question: Question;
  /** Folds the statement to its first lines. */
  numberOfLines?: number;
}

export function SearchableStatement({ question: { statement }, numberOfLines }: Props) {
  return (
    <Type
      testID="question-statement"
      numberOfLines={numberOfLines}
      onPress={() => openTextSearch(statement)}
    >
      {statement}
    </Type>
  );
}
