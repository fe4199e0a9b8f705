import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordingBar } from '@/components/recording/RecordingBar';
import { Icon, Text, Touchable } from '@/components/ui';
import { createStyleHook, SPACING } from '@/theme';

import type { TabParams } from './routes';

const TAB_ICONS = {
  Plan: 'map',
  Trips: 'car-sport',
  Insights: 'stats-chart',
  Settings: 'settings',
} as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  function openTab({ key, name }: { key: string; name: string }): void {
    // `useScrollToTop` subscribes to `tabPress`.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <>
      <RecordingBar />
      <View
        role='tablist'
        style={[
          styles.bar,
          { paddingBottom: Math.max(insets.bottom - SPACING.sm, 0) },
        ]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'secondary';
          return (
            <Touchable
              key={route.key}
              role='tab'
              aria-selected={isSelected}
              onPress={() => openTab(route)}
              style={styles.tab}
            >
              <Icon
                name={
                  isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`
                }
                size={23}
                color={color}
              />
              <Text variant='label' color={color} maxScale={1.3}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: SPACING.sm },
}));
