import { Component, type PropsWithChildren, type ReactNode } from 'react';

import ScreenFailure from './ScreenFailure';

interface State {
  hasFailed: boolean;
}

/** Keeps the rest of the app usable when one screen throws while rendering. */
class ScreenErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <ScreenFailure onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

export default ScreenErrorBoundary;
