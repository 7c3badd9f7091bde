import { Component, type ReactNode } from 'react';
import { logError } from '@/lib/log';
import { CrashScreen } from './Mishaps';

/** Replaces a screen that threw with a way out. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    logError('screen', error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen retry={() => this.setState({ crashed: false })} />;
  }
}
