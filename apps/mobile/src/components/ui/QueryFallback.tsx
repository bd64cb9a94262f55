import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage, probeServer } from '@/api';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Couldn’t load this"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch: () => unknown };
  skeleton: ReactNode;
}

/** Draws a query that has no data: loading, offline or failed. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={WifiOff}
        title="No network"
        message="This will load as soon as you’re connected."
        action={{ label: 'Retry', onPress: probeServer }}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle')
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
