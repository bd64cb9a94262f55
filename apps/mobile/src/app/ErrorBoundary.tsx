import Unplug from 'lucide-react-native/icons/unplug';
import { Component, type ErrorInfo, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui';
import { getServices } from '@/services';

interface ErrorBoundaryProps {
  /** Runs before children mount again. */
  onReset: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a rendering error of children, and offers to mount them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown, { componentStack }: ErrorInfo): void {
    getServices().crashReporter.reportError(error, componentStack);
  }

  private readonly resetError = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 bg-background">
        <EmptyState
          icon={Unplug}
          title="We broke a string"
          message="Something went wrong on that screen. Your draft and uploads are safe."
          action={{ label: 'Back to Riffcue', onPress: this.resetError }}
        />
      </View>
    );
  }
}
