import type { Option, Question } from '@exams/core';

import { space } from '../../config/metrics';
import { openTextSearch } from '../../stores/search';
import { Tappable } from '../Tappable';
import { Type } from '../Type';

interface Props {
  question: Question;
  option: Option;
  /** Present while the option can still be chosen. */
  onChoose?: () => void;
}

export function SearchableOption({ option: { letter, text } }: Props) {
  return (
    <Tappable
      testID={`option-${letter}-text`}
      style={{ paddingVertical: space.md }}
      onPress={() => openTextSearch(text)}
    >
      <Type>{text}</Type>
    </Tappable>
  );
}
