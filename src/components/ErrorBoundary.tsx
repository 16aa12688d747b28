import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  /** Leaves the screen that failed, where there is one beneath it. */
  onBack?: () => void;
  children: ReactNode;
}

interface State {
  failed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.failed) {
      return children;
    }
    const actions: Action[] = [
      { label: 'Try again', onPress: () => this.setState({ failed: false }) },
    ];
    if (onBack) {
      actions.push({ label: 'Go back', onPress: onBack });
    }
    return (
      <View role="main" style={styles.page}>
        <EmptyState
          icon={TriangleAlert}
          title="This screen could not be shown"
          headingLevel={1}
          message="Your staged edits and backups are still stored."
          actions={actions}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1 } });
