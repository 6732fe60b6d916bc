import type { AttemptSource } from '@exams/core';
import { useNavigation } from '@react-navigation/native';

import { beginPractice } from '../stores/sitting';

export function useStartPractice(source: AttemptSource): () => void {
  const navigation = useNavigation();
  return () => {
    // After the first tap of two, this screen is no longer the one in front.
    if (!navigation.isFocused()) return;
    beginPractice(source);
    navigation.navigate('Practice');
  };
}
