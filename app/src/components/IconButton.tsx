import { StyleSheet } from 'react-native';

import { corner, TOUCH_SIZE } from '../config/metrics';
import type { Tone } from '../config/palette';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  color?: string;
}

export function IconButton({ icon, label, tone, color, style, ...tappable }: Props) {
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...tappable}>
      <Icon name={icon} size="lg" tone={tone} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
