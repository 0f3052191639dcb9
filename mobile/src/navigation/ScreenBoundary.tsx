import { Component, Suspense, type ReactElement, type ReactNode } from 'react';
import { Failure, Loading } from '../components/kit/States';

class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
    return (
      <Failure error={new Error('This screen could not be shown.')} onRetry={() => this.setState({ failed: false })} />
    );
  }
}

/** Wraps each screen, so that one that is still loading or has failed leaves the rest of the app usable. */
export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenBoundary>{children}</ScreenBoundary>
);
