import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RegionCode } from '@rules/regions';

import { MapCanvas } from '@/components/map';
import { useAreaMap } from '@/hooks/coverage/useAreaMap';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

const MAP_HEIGHT = 220;
const MAP_PADDING = {
  top: SPACING.md,
  right: SPACING.md,
  bottom: SPACING.md,
  left: SPACING.md,
};

interface Props {
  regionCode: RegionCode;
  areaName: string;
}

export function AreaMap({ regionCode, areaName }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const mapProps = useAreaMap(regionCode);
  return (
    <View style={styles.map}>
      {mapProps && (
        <MapCanvas
          {...mapProps}
          padding={MAP_PADDING}
          isInteractive={false}
          accessibilityLabel={t('coverage.mapLabel', { area: areaName })}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  map: {
    height: MAP_HEIGHT,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.map.land,
  },
}));
