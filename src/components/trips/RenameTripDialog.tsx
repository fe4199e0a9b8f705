import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TRIP_LABEL_LENGTH } from '@rules/limits';

import { Button, Dialog, TextField } from '@/components/ui';
import { useTripTitles } from '@/hooks/trips/useTripTitles';
import type { Trip } from '@/services/trips/Trip';

interface Props {
  trip: Trip;
  onSave: (label: string) => void;
  onClose: () => void;
}

export function RenameTripDialog({
  trip,
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const savedLabel = trip.label ?? '';
  const [label, setLabel] = useState(savedLabel);
  const defaultName = useTripTitles().getDerivedTitle(trip);

  // A backdrop press must not discard an edited `label`; only Cancel does.
  function closeIfUnchanged(): void {
    if (label === savedLabel) onClose();
  }

  return (
    <Dialog
      title={t('trips.rename.action')}
      onClose={closeIfUnchanged}
      actions={
        <>
          {' '}
          <Button label={t('common.save')} onPress={() => onSave(label)} />
          <Button
            variant='plain'
            label={t('common.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      <TextField
        autoFocus
        autoCapitalize='sentences'
        enterKeyHint='done'
        label={t('trips.rename.label')}
        hint={t('trips.rename.hint', { name: defaultName })}
        placeholder={defaultName}
        maxLength={MAX_TRIP_LABEL_LENGTH}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={() => onSave(label)}
      />
    </Dialog>
  );
}
