import { reloadAppAsync } from 'expo';
import { Component, Suspense, type ReactNode } from 'react';
import { EmptyState, LoadingState } from '../components';
import { i18n } from '../locales';
import { HelplineSheet } from './HelplineSheet';

/** Covers a screen while its code loads, and keeps a failure in it from blanking the whole app. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed)
      return (
        <Suspense fallback={<LoadingState />}>
          {this.props.children}
          <HelplineSheet />
        </Suspense>
      );
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title={i18n.t('common.loadFailed')}
        message={i18n.t('common.crashed')}
        action={{ label: i18n.t('common.retry'), icon: 'refresh', onPress: reloadAppAsync }}
      />
    );
  }
}
