import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AcquiringView } from '@/components/liveDrive/AcquiringView';
import { DriveSheet } from '@/components/liveDrive/DriveSheet';
import { GuidanceBanner } from '@/components/liveDrive/GuidanceBanner';
import { HotspotCard } from '@/components/liveDrive/HotspotCard';
import { LiveMap } from '@/components/liveDrive/LiveMap';
import { MapButton, MuteButton } from '@/components/liveDrive/MapButtons';
import { useLiveCamera } from '@/hooks/liveDrive/useLiveCamera';
import { useLiveDrive } from '@/hooks/liveDrive/useLiveDrive';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

export function LiveDriveScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { drive, view, isEnding, endDrive, skipStop, minimize } =
    useLiveDrive();
  const { mode, camera, showOverview, recenter, handleGesture } =
    useLiveCamera(view);
  const [bannerHeight, setBannerHeight] = useState(0);
  const navigation = view?.navigation;
  const topInset = navigation ? bannerHeight : insets.top;
  const [hotspotAhead] = view?.hotspotsAhead ?? [];
  const isFollowing = mode === 'follow';
  const hasStopAhead =
    navigation && navigation.targetIndex < navigation.route.plan.stops.length;

  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        {view && camera ? (
          <LiveMap
            view={view}
            camera={camera}
            isFollowing={isFollowing}
            topInset={topInset}
            onGesture={handleGesture}
          />
        ) : (
          <AcquiringView />
        )}
        {navigation && (
          <View style={styles.banner}>
            <GuidanceBanner
              navigation={navigation}
              onHeightChange={setBannerHeight}
            />
          </View>
        )}
        <View style={[styles.buttons, { top: topInset + SPACING.md }]}>
          <MapButton
            icon='chevron-down'
            label={t('guidance.minimize')}
            onPress={minimize}
          />
          <MuteButton hasPlan={Boolean(navigation)} />
          {navigation &&
            navigation.status !== 'arrived' &&
            mode !== 'overview' && (
              <MapButton
                icon='map-outline'
                label={t('guidance.overview')}
                onPress={showOverview}
              />
            )}
        </View>
        <View style={styles.footer}>
          {!isFollowing && (
            <View style={styles.actions}>
              <MapButton
                icon='navigate'
                color='primary'
                showsLabel
                label={t('guidance.recenter')}
                onPress={recenter}
              />
              {mode === 'overview' && hasStopAhead && (
                <MapButton
                  icon='play-skip-forward'
                  showsLabel
                  label={t('guidance.skipStop')}
                  onPress={skipStop}
                />
              )}
            </View>
          )}
          {hotspotAhead && mode !== 'overview' && (
            <HotspotCard {...hotspotAhead} />
          )}
        </View>
      </View>
      {drive && (
        <DriveSheet
          drive={drive}
          view={view}
          isEnding={isEnding}
          onEnd={endDrive}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.map.land },
  map: { flex: 1, marginBottom: -RADIUS.sheet },
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  buttons: {
    position: 'absolute',
    right: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  footer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: RADIUS.sheet + SPACING.lg,
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
}));
