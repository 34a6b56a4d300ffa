import { Component } from 'react';
import { Screen } from '../../components/navigation/Screen.js';
import { EmptyState } from '../../components/ui/index.js';

/** Replaces a crashed screen with a way back. Remounting `children` restarts navigation. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="bandage-outline"
          tone="notice"
          title="This screen stopped working"
          message="Your work so far is saved on this phone."
          actionLabel="Back to the start"
          onAction={() => this.setState({ hasCrashed: false })}
        />
      </Screen>
    );
  }
}
