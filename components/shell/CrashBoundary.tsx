import { Component, type ReactNode } from 'react';
import { logError } from '@/lib/log';
import { CrashScreen } from './Mishaps';

interface CrashBoundaryProps {
  /** Its content is never on screen, so a crash is only logged. */
  unseen?: boolean;
  children: ReactNode;
}

/** Replaces a screen that threw with a way out. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    logError('screen', error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    if (this.props.unseen) return null;
    return <CrashScreen retry={() => this.setState({ crashed: false })} />;
  }
}
