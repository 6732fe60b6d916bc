import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, space } from '../config/metrics';
import { cardShadow, palette } from '../config/palette';
import { Tappable, type TappableProps } from './Tappable';

export function Card({ style, ...view }: ViewProps) {
  return <View style={[styles.card, style]} {...view} />;
}

export function TappableCard({ style, ...tappable }: TappableProps) {
  return <Tappable style={[styles.card, style]} {...tappable} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: cardShadow,
  },
});
