import { Component, type ReactNode } from 'react';

import { i18next } from '@/i18n';

import { Screen } from './layout/Screen';
import { ActionButton } from './ui/ActionButton';
import { EmptyState } from './ui/EmptyState';
import { Column } from './ui/Stack';

type RenderErrorBoundaryState = { hasError: boolean };

export class RenderErrorBoundary extends Component<{ children: ReactNode }, RenderErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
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
