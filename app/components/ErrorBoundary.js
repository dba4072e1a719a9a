import { Component } from 'react';

import CrashScreen from './CrashScreen.js';

/** Replaces a screen that failed to render with CrashScreen. React requires a class for this. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasFailed: false })} />;
  }
}
