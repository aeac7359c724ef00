import {Component, type ReactNode} from 'react';
import {View} from 'react-native';
import {layout} from '../styles/layout';
import {ErrorState} from './states/ErrorState';

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {error: null};

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return {error};
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <View style={[layout.fill, layout.centered]}>
        <ErrorState
          error={this.state.error}
          onRetry={() => this.setState({error: null})}
        />
      </View>
    );
  }
}
