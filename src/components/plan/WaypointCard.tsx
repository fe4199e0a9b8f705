import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { useHasLimitedHeight } from '@/hooks/common/useHasLimitedHeight';
import { useFavorites } from '@/hooks/plan/useFavorites';
import { useRouteRequest } from '@/hooks/plan/useRouteRequest';
import type { Endpoint, WaypointSlot } from '@/services/planning/RouteSearch';
import {
  createStyleHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '@/theme';

import { StopsToggle } from './StopsToggle';

const ICON_SIZE = 18;

interface RowProps {
  slot: WaypointSlot;
  endpoint: Endpoint | null;
  /** `children` holds the buttons of the row. */
  children?: ReactNode;
}

function useEndpointLabel(endpoint: Endpoint | null): string | null {
  const { t } = useTranslation();
  const { labelWaypoint } = useFavorites();
  if (endpoint === null) return null;
  if (endpoint === 'currentLocation') return t('plan.currentLocation');
  const label = endpoint.label ?? t('plan.droppedPin');
  return labelWaypoint({ ...endpoint, label }).label;
}

function WaypointIcon({ slot, endpoint }: RowProps): ReactElement {
  const styles = useStyles();
  if (slot.kind === 'stop')
    return (
      <View aria-hidden style={styles.stopNumber}>
        <Text variant='label' color='onFill' maxScale={1}>
          {slot.index + 1}
        </Text>
      </View>
    );
  if (slot.kind === 'origin')
    return <Icon name='radio-button-on' size={ICON_SIZE} color='primary' />;
  return <Icon name={endpoint ? 'location' : 'search'} size={ICON_SIZE} />;
}

function WaypointRow({ slot, endpoint, children }: RowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openPlaceSearch } = useRouteRequest();
  const label = useEndpointLabel(endpoint);
  const number = slot.kind === 'stop' ? slot.index + 1 : 0;
  return (
    <View style={styles.row}>
      {slot.kind !== 'origin' && <View style={styles.divider} />}
      <Touchable
        aria-label={
          label ? t(`plan.waypoint.${slot.kind}`, { label, number }) : undefined
        }
        onPress={() => openPlaceSearch(slot)}
        style={styles.waypoint}
      >
        <WaypointIcon slot={slot} endpoint={endpoint} />
        <Text
          variant='bodyStrong'
          color={label ? 'default' : 'secondary'}
          numberOfLines={1}
          maxScale={1.4}
        >
          {label ?? t('plan.whereTo')}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}

function StopRow({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { request, moveStop, removeStop } = useRouteRequest();
  const number = index + 1;
  return (
    <WaypointRow slot={{ kind: 'stop', index }} endpoint={request.stops[index]}>
      {index > 0 && (
        <IconButton
          icon='arrow-up'
          color='secondary'
          accessibilityLabel={t('plan.stops.moveEarlier', { number })}
          onPress={() => moveStop(index, index - 1)}
        />
      )}
      {index < request.stops.length - 1 && (
        <IconButton
          icon='arrow-down'
          color='secondary'
          accessibilityLabel={t('plan.stops.moveLater', { number })}
          onPress={() => moveStop(index, index + 1)}
        />
      )}
      <IconButton
        icon='remove-circle-outline'
        color='secondary'
        accessibilityLabel={t('plan.stops.remove', { number })}
        onPress={() => removeStop(index)}
      />
    </WaypointRow>
  );
}

export function WaypointCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const {
    request,
    canAddStop,
    openPlaceSearch,
    reverseWaypoints,
    clearRequest,
  } = useRouteRequest();
  const { origin, stops, destination } = request;
  const hasStopsToggle = useHasLimitedHeight() && stops.length > 0;
  const [areStopsExpanded, setAreStopsExpanded] = useState(false);
  const visibleStops = hasStopsToggle && !areStopsExpanded ? [] : stops;
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <WaypointRow slot={{ kind: 'origin' }} endpoint={origin}>
        {hasStopsToggle && (
          <StopsToggle
            stopCount={stops.length}
            isExpanded={areStopsExpanded}
            onChange={setAreStopsExpanded}
          />
        )}
        {destination && (
          <IconButton
            icon='close'
            color='secondary'
            accessibilityLabel={t('plan.clear')}
            onPress={clearRequest}
          />
        )}
      </WaypointRow>
      {visibleStops.map((_, index) => (
        <StopRow key={index} index={index} />
      ))}
      <WaypointRow slot={{ kind: 'destination' }} endpoint={destination}>
        {destination && canAddStop && (
          <IconButton
            icon='add'
            color='primary'
            accessibilityLabel={t('plan.stops.add')}
            onPress={() =>
              openPlaceSearch({ kind: 'stop', index: stops.length })
            }
          />
        )}
        {destination && (
          <IconButton
            icon='swap-vertical'
            color='secondary'
            accessibilityLabel={t('plan.swap')}
            onPress={reverseWaypoints}
          />
        )}
      </WaypointRow>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  row: { flexDirection: 'row', paddingLeft: 14, paddingRight: SPACING.xs },
  divider: {
    position: 'absolute',
    left: 14,
    right: 14,
    height: 1,
    backgroundColor: colors.border,
  },
  waypoint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  stopNumber: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.text,
  },
}));
