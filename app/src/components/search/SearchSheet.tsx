import { QUERY_SLOT } from '@exams/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfig } from '../../hooks/useConfig';
import { openOutside } from '../../lib/openOutside';
import { useSearch } from '../../stores/search';
import { ActionButton } from '../ActionButton';
import { Sheet } from '../Sheet';
import { TextBox } from '../TextBox';

export function SearchSheet() {
  const { t } = useTranslation();
  const template = useConfig()?.searchUrlTemplate;
  const [text, setText] = useState(useSearch.getState().text);
  const search = () =>
    template && openOutside(template.replace(QUERY_SLOT, encodeURIComponent(text)));
  return (
    <Sheet
      name="search"
      title={t('search.title')}
      footer={<ActionButton testID="search-submit" label={t('search.submit')} onPress={search} />}
    >
      <TextBox
        testID="search-field"
        aria-label={t('search.title')}
        multiline
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
