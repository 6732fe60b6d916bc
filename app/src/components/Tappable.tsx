import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { spaceKeyProps } from '../lib/keyboardAccess';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  style?: ViewProps['style'];
  children?: ViewProps['children'];
}

/** Anything that can be tapped: a button unless told otherwise, dimmed while pressed. */
export function Tappable({ role = 'button', style, onPress, ...pressable }: TappableProps) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...(role !== 'button' && !pressable.disabled && spaceKeyProps(onPress))}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
