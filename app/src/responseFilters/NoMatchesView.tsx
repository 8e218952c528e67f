import type { ReactNode } from 'react';
import { StateView } from '../ui';

interface NoMatchesViewProps {
  message: string;
  onClearFilters(): void;
}

export function NoMatchesView({ message, onClearFilters }: NoMatchesViewProps): ReactNode {
  return (
    <StateView
      kind="empty"
      title="No matching responses"
      message={message}
      action={{ label: 'Clear filters', variant: 'outlined', onPress: onClearFilters }}
    />
  );
}
