import { Component, Suspense, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Screen } from '../components/kit/Screen';
import { Failure, Loading } from '../components/kit/States';
import { reportScreenCrash } from '../device/crashReports';

class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    reportScreenCrash(error);
  }

  /** A browser remembers a screen that failed to load until the page is reloaded. */
  private retry = (): void => (Platform.OS === 'web' ? location.reload() : this.setState({ failed: false }));

  override render(): ReactNode {
    if (!this.state.failed) return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
    return (
      <Screen title="Something went wrong">
        <Failure error={new Error('This screen could not be shown.')} onRetry={this.retry} />
      </Screen>
    );
  }
}

/** Wraps each screen, so that one that is still loading or has failed leaves the rest of the app usable. */
export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenBoundary>{children}</ScreenBoundary>
);
