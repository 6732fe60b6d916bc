import type { RemovalListener } from './otherTabs';

export function onRemovedByOtherTab(listener: RemovalListener): void {
  window.addEventListener('storage', ({ key, oldValue, newValue }) => {
    if (key && oldValue && newValue === null) listener(key, oldValue);
  });
}
