import { Component, type ReactNode } from 'react';

import { i18next } from '@/i18n';

import { Screen } from './layout/Screen';
import { ActionButton } from './ui/ActionButton';
import { EmptyState } from './ui/EmptyState';
import { Column } from './ui/Stack';

type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen glow="warm">
        <Column isFlexible justify="center">
          <EmptyState icon="alert" title={i18next.t('crash.title')} message={i18next.t('crash.message')}>
            <ActionButton
              label={i18next.t('actions.retry')}
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </Column>
      </Screen>
    );
  }
}
