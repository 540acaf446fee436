import { Component } from 'react';

/** Renders `Fallback` with an `onRetry` prop in place of children that threw. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? <Fallback onRetry={() => this.setState({ hasError: false })} /> : children;
  }
}
