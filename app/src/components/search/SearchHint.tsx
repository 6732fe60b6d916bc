import { useTranslation } from 'react-i18next';

import { StatusLine } from '../StatusLine';

export function SearchHint() {
  const { t } = useTranslation();
  return <StatusLine icon="search" variant="caption" text={t('search.hint')} />;
}
