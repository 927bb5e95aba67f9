import { Component, type ReactNode } from 'react';
import { logError } from '@/platform/log';
import { Standstill } from './States';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  componentDidCatch(error: unknown): void {
    logError('drawing a screen', error);
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Standstill
        title="Something spilled"
        message="The app hit a problem. What you saved is safe. If it happens again, tell us from Support in your Profile."
        action={{ label: 'Start again', onPress: () => this.setState({ failed: false }) }}
      />
    );
  }
}
