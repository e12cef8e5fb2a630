import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { colors } from '../../theme';
import { Screen } from '../layout/Screen';
import { StateMessage } from './StateMessage';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a subtree that throws while rendering. Needs a `SafeAreaProvider` above it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <StateMessage
          icon={TriangleAlert}
          iconColor={colors.textDanger}
          title="Something went wrong"
          message="This screen could not be shown. Everything you saved is still on this phone."
          action={{ label: 'Retry', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
