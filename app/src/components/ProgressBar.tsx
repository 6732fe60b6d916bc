import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corner } from '../config/metrics';
import { palette } from '../config/palette';

export function ProgressBar({ done, size }: { done: number; size: number }) {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('practice.progress')}
      aria-valuemin={0}
      aria-valuemax={size}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${(done / size) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: corner.pill,
    backgroundColor: palette.line,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: corner.pill, backgroundColor: palette.primary },
});
