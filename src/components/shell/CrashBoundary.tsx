import { Component, type ReactNode } from 'react';
import { RecoveryMessage } from './RecoveryMessage';

type Props = { children: ReactNode };
type State = { hasCrashed: boolean };

/** Replaces a tree that threw while rendering. The store is above it, so drafts survive. */
export class CrashBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <RecoveryMessage
        title="Something went wrong"
        message="Your saved measurements are safe."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
