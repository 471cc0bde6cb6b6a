import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
  /** The failure in the user's words, shown as the heading. */
  message: string;
  detail?: string;
  icon?: IconName;
  onRetry?(): void;
  children?: ReactNode;
}

export function ErrorState({
  message,
  detail,
  icon = 'alert-circle-outline',
  onRetry,
  children,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon={icon}
      title={message}
      message={detail}
      action={onRetry && { label: 'Retry', icon: 'refresh', onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}
