import { Component, type ReactNode } from 'react';

import { Backdrop } from './Backdrop';
import { FailureMessage } from './StateMessage';

/** Keeps a fault in one tab from taking down the others. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Backdrop>
        <FailureMessage onRetry={() => this.setState({ crashed: false })} />
      </Backdrop>
    );
  }
}
