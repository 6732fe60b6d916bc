import type { Question } from '@exams/core';
import { useTranslation } from 'react-i18next';

import { palette } from '../../config/palette';
import { useStarred } from '../../stores/marks';
import { enqueue } from '../../stores/outbox';
import { IconButton } from '../IconButton';

export function StarButton({ question }: { question: Question }) {
  const { t } = useTranslation();
  const starred = useStarred(question);
  return (
    <IconButton
      testID="question-star"
      role="checkbox"
      aria-checked={starred}
      label={t('question.star')}
      icon={starred ? 'star' : 'star-outline'}
      color={starred ? palette.star : palette.inkMuted}
      onPress={() => enqueue({ kind: 'star', questionId: question.id, starred: !starred })}
    />
  );
}
