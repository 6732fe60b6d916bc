import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, PAGE_PADDING, space } from '../config/metrics';
import { IconButton } from './IconButton';
import { Overlay, useCloseOverlay } from './Overlay';
import { fill, Row } from './Row';
import { Type } from './Type';

interface Props {
  /** Test ids become `<name>-sheet` and `<name>-close`. */
  name: string;
  title: string;
  /** Stays in view, above the keyboard, while the rest scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

export function Sheet({ name, title, footer, children }: Props) {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const insets = useSafeAreaInsets();
  const clearance = { marginTop: insets.top + space.sm, paddingBottom: insets.bottom };
  return (
    <Overlay
      testID={`${name}-sheet`}
      label={title}
      place="flex-end"
      style={[styles.sheet, clearance]}
    >
      <Row style={styles.header}>
        <Type role="heading" variant="title" style={fill}>
          {title}
        </Type>
        <IconButton
          testID={`${name}-close`}
          icon="close"
          label={t('actions.close')}
          onPress={close}
        />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: corner.sheet, borderTopRightRadius: corner.sheet },
  header: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: PAGE_PADDING },
});
