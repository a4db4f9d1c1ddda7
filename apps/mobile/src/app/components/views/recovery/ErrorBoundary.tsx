import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

/** Retrying mounts the screens again from Home. The account stays open throughout. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch() {
    hideSplashScreen();
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <RecoveryScreen cause="unexpected" onRetry={() => this.setState({ hasFailed: false })} />
    );
  }
}
