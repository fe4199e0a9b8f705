import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useElapsedTime } from '@/hooks/recording/useElapsedTime';
import { useOpenDrive } from '@/hooks/recording/useOpenDrive';
import { useNotificationTaps } from '@/hooks/recording/useNotificationTaps';
import type { LiveDrive } from '@/services/recording/recorderStatus';
import { createStyleHook, SPACING } from '@/theme';

/**
 * `RecordingBar` links to the `LiveDrive` screen from every tab while a drive is being recorded.
 */
export function RecordingBar(): ReactElement | null {
  const drive = useOpenDrive();
  useNotificationTaps();
  return drive && <DriveBar drive={drive} />;
}

function DriveBar({ drive }: { drive: LiveDrive }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value, unit } = useFormatter().getDistanceParts(drive.distanceM);
  const elapsedTime = useElapsedTime(drive.startedAt);
  const distance = `${value} ${unit}`;
  return (
    <Touchable
      aria-label={t('recording.bar.label', { distance })}
      onPress={() => navigation.navigate('LiveDrive')}
      style={styles.bar}
    >
      <Icon name='radio-button-on' size={18} color='onFill' />
      <View style={styles.texts}>
        <Text variant='button' color='onFill' maxScale={1.3}>
          {t('recording.bar.title')}
        </Text>
        <Text variant='bodyStrong' color='onFill' maxScale={1.3} isTabular>
          {elapsedTime} · {distance}
        </Text>
      </View>
      <Icon name='chevron-up' size={18} color='onFill' />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.primary.text,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
