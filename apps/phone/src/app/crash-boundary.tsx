import { Component, type ReactNode } from 'react';
import { Screen } from '../ui/screen';
import { Failure } from '../ui/states';

interface State {
  error?: unknown;
}

/** Keeps a fault in one screen from closing the app, and with it the speed alerts. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen title="En Route">
        <Failure error={this.state.error} onRetry={() => this.setState({ error: undefined })} />
      </Screen>
    );
  }
}
