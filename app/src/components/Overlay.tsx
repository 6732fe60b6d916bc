import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  type View,
  type ViewProps,
} from 'react-native';

import { palette } from '../config/palette';
import { useDialogFocus } from '../lib/keyboardAccess';

/** Closes the overlay that calls it, once, however often it is tapped. */
export function useCloseOverlay(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}

interface Props {
  label: string;
  place: 'center' | 'flex-end';
  style: Animated.AnimatedProps<ViewProps>['style'];
  testID?: string;
  children: ReactNode;
}

/** A panel over the dimmed screen. Overlays are routes, so every kind of Back closes them. */
export function Overlay({ label, place, style, testID, children }: Props) {
  const close = useCloseOverlay();
  const panel = useRef<View>(null);
  useDialogFocus(panel, close);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { justifyContent: place }]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
      <Animated.View
        ref={panel}
        testID={testID}
        role="dialog"
        aria-modal
        aria-label={label}
        tabIndex={-1}
        onAccessibilityEscape={close}
        style={[styles.panel, style]}
      >
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  panel: { flexShrink: 1, backgroundColor: palette.card, outlineWidth: 0 },
});
