import { Component, type PropsWithChildren, type ReactNode } from 'react';

interface Props extends PropsWithChildren {
  renderFallback: (retry: () => void) => ReactNode;
}

interface State {
  hasFailed: boolean;
}

/** Keeps the rest of the app usable when `children` throws while rendering. */
class ErrorBoundary extends Component<Props, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasFailed: false }));
  }
}

export default ErrorBoundary;
