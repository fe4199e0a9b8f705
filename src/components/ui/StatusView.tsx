import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

interface StatusProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** When set, `illustration` replaces the `icon` tile. */
  illustration?: ReactNode;
  action?: {
    label: string;
    icon?: IconName;
    isLoading?: boolean;
    onPress: () => void;
  };
}

/** Renders an empty or error state with an optional `action` button. */
export function StatusView({
  title,
  message,
  icon = 'alert-circle',
  tone = 'primary',
  illustration,
  action,
}: StatusProps): ReactElement {
  return (
    <View style={styles.status}>
      {illustration ?? <IconTile icon={icon} tone={tone} size={64} />}
      <Text role='heading' variant='title' isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color='secondary' isCentered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

/** Renders one `Skeleton` for each of `cardHeights`. */
export function LoadingView({
  cardHeights,
}: {
  cardHeights: number[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role='progressbar'
      aria-label={t('common.loading')}
      style={styles.loading}
    >
      {cardHeights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  title: { marginTop: SPACING.sm },
  action: { minWidth: 190, marginTop: SPACING.md },
  loading: { gap: SPACING.md },
});
