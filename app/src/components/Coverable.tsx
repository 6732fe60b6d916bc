import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCoveredProps } from '../lib/keyboardAccess';
import { fill } from './Row';

/** While covered, its content stays mounted but out of reach of keyboards and screen readers. */
export function Coverable({ covered, children }: { covered: boolean; children: ReactNode }) {
  return (
    <View collapsable={false} style={fill} {...useCoveredProps(covered)}>
      {children}
    </View>
  );
}
