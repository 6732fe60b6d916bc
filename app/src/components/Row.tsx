import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../config/metrics';

export function Row({ wrap, style, ...view }: ViewProps & { wrap?: boolean }) {
  return <View style={[styles.row, wrap && styles.wrap, style]} {...view} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});

/** For the child that takes whatever room is left. */
export const fill = styles.fill;
