import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { reportCrash } from '@/device/crashReports';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Offers a retry when a screen throws, or its code cannot be fetched. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  // Only a reload makes a browser fetch a screen's code again.
  private retry = (): void => (Platform.OS === 'web' ? location.reload() : this.setState({ hasCrashed: false }));

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <EmptyState icon="construct-outline" title={t('common.crashed')} hint={t('common.crashedHint')}>
          <Button label={t('common.retry')} onPress={this.retry} />
        </EmptyState>
      </Screen>
    );
  }
}
