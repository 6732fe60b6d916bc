import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_PADDING } from '../config/metrics';
import { palette } from '../config/palette';
import { checkConnection, watchConnection } from '../lib/connectionWatch';
import { useOffline } from '../stores/connection';
import { ActionButton } from './ActionButton';
import { Card } from './Card';
import { Coverable } from './Coverable';
import { IconDisc } from './IconDisc';
import { fill, Row } from './Row';
import { Type } from './Type';

function OfflineBanner() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const retry = useMutation({ mutationFn: checkConnection });
  return (
    <View style={[styles.cover, { paddingTop: insets.top + PAGE_PADDING }]}>
      <Card testID="offline-banner" role="alert">
        <Row>
          <IconDisc name="cloud-offline" />
          <Type variant="heading" style={fill}>
            {t('offline.title')}
          </Type>
        </Row>
        <Type variant="small" tone="muted">
          {t('offline.body')}
        </Type>
        <ActionButton
          testID="offline-retry"
          label={t('actions.retry')}
          busy={retry.isPending}
          onPress={retry.mutate}
        />
      </Card>
    </View>
  );
}

/** Covers the app while it is offline, without unmounting anything. */
export function ConnectionGate({ children }: { children: ReactNode }) {
  const offline = useOffline();
  useEffect(() => watchConnection(), []);
  return (
    <>
      <Coverable covered={offline}>{children}</Coverable>
      {offline && <OfflineBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, padding: PAGE_PADDING, backgroundColor: palette.scrim },
});
