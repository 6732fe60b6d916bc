import { t } from 'i18next';
import { Component, type ReactNode } from 'react';

import { ActionButton } from './ActionButton';
import { MessagePanel } from './MessagePanel';

export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <MessagePanel icon="construct" title={t('errors.crashTitle')} body={t('errors.crashBody')}>
        <ActionButton
          label={t('actions.retry')}
          onPress={() => this.setState({ crashed: false })}
        />
      </MessagePanel>
    );
  }
}
