import { isExternalChannelUrl } from '@exams/core';
import { useTranslation } from 'react-i18next';

import { openOutside } from '../lib/openOutside';
import { showErrorToast } from '../stores/toast';
import { useConfig } from './useConfig';

/** Opens the staff's messaging channel; null while they have set no usable address. */
export function useExternalChannel(): (() => void) | null {
  const { t } = useTranslation();
  const url = useConfig()?.externalChannelUrl;
  if (!url || !isExternalChannelUrl(url)) return null;
  return () =>
    void openOutside(url).then((opened) => opened || showErrorToast(t('messages.channelFailed')));
}
