import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useVoiceSettings } from '@/hooks/liveDrive/useVoiceSettings';
import {
  BUTTON_HEIGHT,
  createStyleHook,
  RADIUS,
  SHADOWS,
  SPACING,
} from '@/theme';

interface Props {
  icon: IconName;
  label: string;
  /**
   * When `showsLabel` is true, `label` is rendered beside the icon; otherwise `label` is only the
   * accessibility label.
   */
  showsLabel?: boolean;
  color?: 'default' | 'primary' | 'high';
  onPress: () => void;
}

/** `MapButton` is larger than a floating `IconButton`, because it is pressed in a moving car. */
export function MapButton({
  icon,
  label,
  showsLabel = false,
  color = 'default',
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, showsLabel && styles.labeled]}
    >
      <Icon name={icon} size={showsLabel ? 20 : 24} color={color} />
      {showsLabel && (
        <Text variant='button' color={color} maxScale={1.2}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/**
 * Renders null when `hasPlan` and `warnsOnEveryDrive` are both false, because nothing is spoken.
 */
export function MuteButton({
  hasPlan,
}: {
  hasPlan: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { settings, setMuted } = useVoiceSettings();
  if (!settings || !(hasPlan || settings.warnsOnEveryDrive)) return null;
  return settings.isMuted ? (
    <MapButton
      icon='volume-mute'
      color='high'
      label={t('guidance.unmute')}
      onPress={() => setMuted(false)}
    />
  ) : (
    <MapButton
      icon='volume-high'
      label={t('guidance.mute')}
      onPress={() => setMuted(true)}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  labeled: { paddingHorizontal: SPACING.lg },
}));
