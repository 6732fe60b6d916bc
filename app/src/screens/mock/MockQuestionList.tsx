import type { AttemptDetail, AttemptItem } from '@exams/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, type ViewToken } from 'react-native';

import { pageContent } from '../../components/Page';
import { SearchHint } from '../../components/search/SearchHint';
import { currentSitting, moveTo } from '../../stores/sitting';
import { MockQuestion } from './MockQuestion';

const IN_VIEW = { viewAreaCoveragePercentThreshold: 30, minimumViewTime: 300 };
const QUESTIONS_PER_SCREEN = 2;
const LAYOUT_WAIT_MS = 50;

/** The virtualised questions, which keep track of the one in view and reopen at it. */
export function MockQuestionList({ mock, locked }: { mock: AttemptDetail; locked: boolean }) {
  const { id, items } = mock;
  const list = useRef<FlatList<AttemptItem>>(null);
  const [startIndex] = useState(() => {
    const sitting = currentSitting();
    // Coming from My attempts, work goes on at the first blank.
    const firstBlank = items.findIndex(({ chosenLetter }) => chosenLetter === null);
    return (sitting?.id === id ? sitting.index : undefined) ?? Math.max(firstBlank, 0);
  });

  const returnToPlace = useCallback(() => {
    if (startIndex > 0) list.current?.scrollToIndex({ index: startIndex, animated: false });
  }, [startIndex]);
  useEffect(returnToPlace, [returnToPlace]);

  const notePlace = useCallback(
    ({ viewableItems: [first] }: { viewableItems: ViewToken<AttemptItem>[] }) => {
      if (first) moveTo(id, first.item.position - 1);
    },
    [id],
  );

  return (
    <FlatList
      ref={list}
      testID="mock-questions"
      data={items}
      extraData={locked}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item }) => <MockQuestion attemptId={id} item={item} locked={locked} />}
      ListHeaderComponent={SearchHint}
      contentContainerStyle={pageContent}
      // Heights vary, so a question's place is known only once those above it are laid out.
      initialNumToRender={startIndex + QUESTIONS_PER_SCREEN}
      onScrollToIndexFailed={() => setTimeout(returnToPlace, LAYOUT_WAIT_MS)}
      maxToRenderPerBatch={QUESTIONS_PER_SCREEN}
      windowSize={11}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={notePlace}
    />
  );
}
