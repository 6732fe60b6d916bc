import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useMock } from '../../hooks/useAttempt';
import type { ScreenProps } from '../../navigation/routes';
import { isFinishing, useOutbox } from '../../stores/outbox';
import { sitMock } from '../../stores/sitting';
import { MockFinishBar } from './MockFinishBar';
import { MockQuestionList } from './MockQuestionList';

export function MockScreen({ navigation, route }: ScreenProps<'Mock'>) {
  const { t } = useTranslation();
  const { attemptId } = route.params;
  const query = useMock(attemptId);
  const mock = query.data;
  const over = mock !== undefined && (mock.status === 'finished' || mock.type !== 'mock');
  const locked = useOutbox((outbox) => isFinishing(outbox, attemptId)) || over;

  useEffect(() => sitMock(attemptId), [attemptId]);

  // Results open when the server has graded, whether Finish was tapped now or before a restart.
  useEffect(() => {
    if (over) navigation.replace('Results', { attemptId });
  }, [over, navigation, attemptId]);

  return (
    <Page
      title={t('titles.mock')}
      footer={mock && <MockFinishBar mock={mock} finishing={locked} />}
    >
      <Loaded query={query}>
        {(loaded) => <MockQuestionList mock={loaded} locked={locked} />}
      </Loaded>
    </Page>
  );
}
