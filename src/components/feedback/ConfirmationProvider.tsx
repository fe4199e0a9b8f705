import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '@/components/ui';
import {
  ConfirmationContext,
  type ConfirmationRequest,
  type RequestConfirmation,
} from '@/hooks/common/useConfirmation';

interface OpenRequest extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState<OpenRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  const tone = request?.isDestructive ? 'high' : 'primary';
  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          icon={request.icon}
          tone={tone}
          onClose={() => closeDialog(false)}
          actions={
            <>
              <Button
                label={request.confirmLabel}
                tone={tone}
                onPress={() => closeDialog(true)}
              />
              <Button
                label={request.cancelLabel ?? t('common.cancel')}
                variant='plain'
                onPress={() => closeDialog(false)}
              />
            </>
          }
        />
      )}
    </ConfirmationContext>
  );
}
