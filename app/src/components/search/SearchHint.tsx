import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecentSearches } from '../../stores/recentSearches';
import { StatusLine } from '../StatusLine';

/** Shown until the first search. It then leaves its room behind, so that nothing under it moves. */
export function SearchHint() {
  const { t } = useTranslation();
  const hasSearched = useRecentSearches((state) => state.hasSearched);
  const [height, setHeight] = useState(0);
  if (hasSearched) return height > 0 ? <View style={{ height }} /> : null;
  return (
    <StatusLine
      testID="search-hint"
      icon="search"
      variant="caption"
      text={t('search.hint')}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    />
  );
}
