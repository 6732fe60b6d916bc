import type { RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

// A browser needs help with keys and focus (see the web twin); a phone does these itself.

export function spaceKeyProps(_press: () => void): ViewProps {
  return {};
}

export const arrowKeyProps: ViewProps = {};

export function useDialogFocus(_dialog: RefObject<View | null>, _close: () => void): void {}

export function useCoveredProps(covered: boolean): ViewProps {
  return { 'aria-hidden': covered };
}
