import { useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { describeError } from '@/i18n/describeError';

export interface ServerForm<Values extends FieldValues> {
  control: Control<Values>;
  errorMessage: string | null;
  isSubmitting: boolean;
  submit: () => void;
  focusField: (name: FieldPath<Values>) => void;
  getValues: () => Values;
  /** Restores `defaultValues` and clears every error. */
  reset: () => void;
}

/** When `send` rejects, the field values are kept and `errorMessage` is set. */
export function useServerForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  send: (values: Values) => Promise<unknown>,
): ServerForm<Values> {
  const { control, formState, getValues, handleSubmit, reset, setFocus } =
    useForm<Values>({ defaultValues });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { isSubmitting } = formState;

  function submit(): void {
    if (isSubmitting) return;
    setErrorMessage(null);
    void handleSubmit((values) =>
      send(values).catch((error: unknown) =>
        setErrorMessage(describeError(error)),
      ),
    )();
  }

  return {
    control,
    errorMessage,
    isSubmitting,
    submit,
    focusField: setFocus,
    getValues,
    reset() {
      reset();
      setErrorMessage(null);
    },
  };
}
