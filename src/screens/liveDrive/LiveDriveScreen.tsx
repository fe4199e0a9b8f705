import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AcquiringView } from '@/components/liveDrive/AcquiringView';
import { DriveMetrics } from '@/components/liveDrive/DriveMetrics';
import {
  GuidanceCard,
  HotspotAhead,
} from '@/components/liveDrive/GuidanceCard';
import { LiveMap } from '@/components/liveDrive/LiveMap';
import { Button, IconButton } from '@/components/ui';
import { useLiveDrive } from '@/hooks/recording/useLiveDrive';
import { createStyleHook, RADIUS, SHADOWS, SPACING } from '@/theme';

export function LiveDriveScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { drive, trail, guidance, isEnding, endDrive, minimize } =
    useLiveDrive();
  const [headerHeight, setHeaderHeight] = useState(0);
  const position = drive?.position;

  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        {position ? (
          <LiveMap
            position={position}
            trail={trail}
            guidance={guidance}
            padding={{
              top: headerHeight,
              right: 0,
              bottom: RADIUS.sheet,
              left: 0,
            }}
          />
        ) : (
          <AcquiringView />
        )}
        <View
          style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <IconButton
            icon='chevron-down'
            variant='floating'
            accessibilityLabel={t('recording.live.minimize')}
            onPress={minimize}
          />
          {position && guidance && <GuidanceCard guidance={guidance} />}
        </View>
      </View>
      {drive && (
        <View
          style={[
            styles.sheet,
            { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
          ]}
        >
          <ScrollView contentContainerStyle={styles.sheetContent}>
            <DriveMetrics drive={drive} />
            {position && guidance && <HotspotAhead guidance={guidance} />}
          </ScrollView>
          <Button
            icon='stop'
            label={t('recording.live.end')}
            isLoading={isEnding}
            onPress={endDrive}
            style={styles.endButton}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.map.land },
  map: { flex: 1, marginBottom: -RADIUS.sheet },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  sheet: {
    maxHeight: '56%',
    gap: SPACING.lg,
    paddingTop: 20,
    paddingHorizontal: 20,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  sheetContent: { gap: SPACING.md },
  endButton: { minHeight: 60 },
}));
