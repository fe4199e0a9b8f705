import { createContext, use } from 'react';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: 'trash' | 'log-out' | 'alert-circle' | 'shield' | 'location';
  isDestructive?: boolean;
}

export type RequestConfirmation = (
  request: ConfirmationRequest,
) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(
  null,
);

/** Returns a `RequestConfirmation`, which opens the dialog and resolves to true on confirmation. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation)
    throw new Error('useConfirmation requires a ConfirmationProvider');
  return requestConfirmation;
}
