import { Component } from 'react';

import { CrashScreen } from '../screens/CrashScreen';

/** Only the screens are restarted. Tracking lives outside React, so it never stops. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
