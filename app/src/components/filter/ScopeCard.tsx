import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TappableCard } from '../Card';
import { Icon } from '../Icon';
import { fill, Row } from '../Row';
import { Type } from '../Type';
import { openFilterSheet } from './FilterButton';

/** Names the filter that a screen works under; a tap edits it. */
export function ScopeCard({ label, testID }: { label: string; testID: string }) {
  const { t } = useTranslation();
  return (
    <TappableCard testID={testID} onPress={openFilterSheet}>
      <Row>
        <View style={fill}>
          <Type variant="overline" tone="muted">
            {t('filter.active')}
          </Type>
          <Type variant="heading">{label}</Type>
        </View>
        <Icon name="options-outline" tone="primary" />
        <Type variant="label" tone="primary">
          {t('actions.edit')}
        </Type>
      </Row>
    </TappableCard>
  );
}
