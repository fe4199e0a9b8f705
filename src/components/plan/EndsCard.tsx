import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import type { RouteSearch } from '@/hooks/plan/useRouteSearch';
import type { Endpoint, EndpointName } from '@/services/planning/RouteSearch';
import {
  createStyleHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '@/theme';

interface EndRowProps {
  name: EndpointName;
  end: Endpoint | null;
  onPress: (name: EndpointName) => void;
}

function EndRow({ name, end, onPress }: EndRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const label =
    end === 'currentLocation' ? t('plan.currentLocation') : end?.label;
  const destinationIcon = label ? 'location' : 'search';
  return (
    <Touchable
      aria-label={label && t(`plan.${name}`, { label })}
      onPress={() => onPress(name)}
      style={styles.end}
    >
      {name === 'origin' ? (
        <Icon name='radio-button-on' size={17} color='primary' />
      ) : (
        <Icon name={destinationIcon} size={17} />
      )}
      <Text
        variant='bodyStrong'
        color={label ? 'default' : 'secondary'}
        numberOfLines={1}
        maxScale={1.4}
      >
        {label ?? t('plan.whereTo')}
      </Text>
    </Touchable>
  );
}

/** The floating card with the origin and the destination. */
export function EndsCard({ request }: { request: RouteSearch }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { ends, editEnd, swapEnds, clear } = request;
  return (
    <View style={styles.card}>
      <View style={styles.ends}>
        <EndRow name='origin' end={ends.origin} onPress={editEnd} />
        <View style={styles.divider} />
        <EndRow name='destination' end={ends.destination} onPress={editEnd} />
      </View>
      {ends.destination && (
        <View style={styles.actions}>
          <IconButton
            icon='close'
            color='secondary'
            accessibilityLabel={t('plan.clear')}
            onPress={clear}
          />
          <IconButton
            icon='swap-vertical'
            color='secondary'
            accessibilityLabel={t('plan.swap')}
            onPress={swapEnds}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  ends: { flex: 1, paddingHorizontal: 14 },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  divider: { height: 1, backgroundColor: colors.border },
  actions: { marginLeft: -SPACING.sm, marginRight: SPACING.xs },
}));
