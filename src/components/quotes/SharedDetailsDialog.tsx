import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Dialog, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useServices } from '@/hooks/common/useServices';
import {
  listSharedRows,
  type SharedDetails,
} from '@/i18n/describeSharedDetails';
import { createStyleHook, SPACING, useTheme } from '@/theme';

interface Props {
  title: string;
  message?: string;
  details: SharedDetails;
  onConfirm?: () => void;
  onClose: () => void;
}

export function SharedDetailsDialog({
  title,
  message,
  details,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useServices().deviceInfo;
  const rows = listSharedRows(details, useFormatter(), locale);

  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
      actions={
        <>
          {' '}
          {onConfirm && (
            <Button label={t('quotes.details.confirm')} onPress={onConfirm} />
          )}
          <Button
            variant='tinted'
            label={t('common.close')}
            onPress={onClose}
          />
        </>
      }
    >
      {rows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
    </Dialog>
  );
}

function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  return (
    <View accessible style={[styles.row, !hasLargeText && styles.inlineRow]}>
      <Text color='secondary' style={styles.label}>
        {label}
      </Text>
      <Text
        variant='bodyStrong'
        selectable
        style={!hasLargeText && styles.inlineValue}
      >
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    paddingVertical: SPACING.sm + 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  inlineRow: { flexDirection: 'row', gap: SPACING.lg },
  label: { flexShrink: 0 },
  inlineValue: { flex: 1, textAlign: 'right' },
}));
