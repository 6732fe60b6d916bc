import { StyleSheet, View } from 'react-native';

import { corner, glyph, space } from '../config/metrics';
import { palette } from '../config/palette';
import { Icon, type IconName } from './Icon';

export function IconDisc({ name, size = 'md' }: { name: IconName; size?: 'md' | 'xl' }) {
  const side = glyph[size] + (size === 'md' ? space.lg : space.xxxl);
  return (
    <View style={[styles.disc, { width: side, height: side }]}>
      <Icon name={name} size={size} tone="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.option,
    backgroundColor: palette.primarySoft,
  },
});
