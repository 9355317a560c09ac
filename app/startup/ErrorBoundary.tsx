import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '@/services/device/platform';

import { ErrorScreen } from './ErrorScreen';

type ErrorBoundaryProps = { crashReporter: CrashReporter; children: ReactNode };

/** Reports a render error, and offers to mount `children` again from their initial route. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.crashReporter.reportError('render-error', error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        title="Something went wrong"
        message="Everything you saved is still here."
        action={{ label: 'Back to the start', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
