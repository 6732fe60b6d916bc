import { create } from 'zustand';

import { rootNavigation } from '../navigation/rootNavigation';

export const useSearch = create(() => ({ text: '' }));

export function openTextSearch(text: string): void {
  useSearch.setState({ text });
  rootNavigation.navigate('Search');
}
