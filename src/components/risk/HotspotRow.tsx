import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Hotspot } from '@scoring';

import { ListRow, Text } from '@/components/ui';
import { formatCrashCounts, formatHotspotName } from '@/i18n/describeHotspot';
import { createStyleHook, RADIUS } from '@/theme';

interface Props {
  hotspot: Hotspot;
  /** When set, `rank` replaces the leading warning icon. */
  rank?: number;
  trailing?: ReactNode;
}

export function HotspotRow({ hotspot, rank, trailing }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const rankBadge = rank && (
    <View style={styles.rank}>
      <Text variant='captionStrong' color='high' maxScale={1.2}>
        {rank}
      </Text>
    </View>
  );
  return (
    <ListRow
      title={formatHotspotName(hotspot)}
      subtitle={formatCrashCounts(hotspot)}
      icon='warning'
      tone={hotspot.fatal + hotspot.serious > 0 ? 'high' : 'moderate'}
      leading={rankBadge}
      trailing={trailing}
      onPress={() => navigation.navigate('Hotspot', { hotspot })}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  rank: {
    minWidth: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.high.tint,
  },
}));
