import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../components/ActionButton';
import { Card } from '../components/Card';
import { FieldFrame } from '../components/FieldFrame';
import { IconDisc } from '../components/IconDisc';
import { LanguageChoice } from '../components/LanguageChoice';
import { Page, PageScroll } from '../components/Page';
import { fill, Row } from '../components/Row';
import { Type } from '../components/Type';
import { useTask } from '../hooks/useTask';
import { deleteAccount, signOut } from '../lib/accountLifecycle';
import { useAccount } from '../stores/account';
import { useOutbox } from '../stores/outbox';
import { askBeforeLoss } from '../stores/prompt';

export function AccountScreen() {
  const { t } = useTranslation();
  const profile = useAccount((state) => state.session?.profile);
  const leaving = useTask(signOut);
  const deletion = useTask(deleteAccount);

  function signOutUnlessUnsent(): void {
    const count = useOutbox.getState().unsent.length;
    if (count === 0) return leaving.start();
    const body = t('account.unsent', { count });
    askBeforeLoss(
      { title: t('account.unsentTitle'), body, label: t('account.signOut') },
      leaving.start,
    );
  }

  const askToDelete = () =>
    askBeforeLoss(
      {
        title: t('account.deleteTitle'),
        body: t('account.deleteBody'),
        label: t('account.delete'),
      },
      deletion.start,
    );

  return (
    <Page inTabs title={t('titles.account')}>
      <PageScroll>
        <Card>
          <Row>
            <IconDisc name="person" />
            <View style={fill}>
              <Type variant="heading">{profile?.displayName}</Type>
              <Type variant="small" tone="muted">
                {profile?.authSubject}
              </Type>
            </View>
          </Row>
        </Card>
        <Card>
          <FieldFrame label={t('account.language')}>
            <LanguageChoice />
          </FieldFrame>
        </Card>
        <ActionButton
          testID="account-sign-out"
          look="outline"
          icon="log-out-outline"
          label={t('account.signOut')}
          onPress={signOutUnlessUnsent}
        />
        <View style={fill} />
        <ActionButton
          testID="account-delete"
          look="danger"
          icon="trash-outline"
          label={t('account.delete')}
          busy={deletion.busy}
          onPress={askToDelete}
        />
      </PageScroll>
    </Page>
  );
}
