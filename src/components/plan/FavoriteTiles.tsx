import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedPlace } from '@rules/preferences';

import { IconButton, IconTile, Text, Touchable } from '@/components/ui';
import { useFavorites } from '@/hooks/plan/useFavorites';
import { createStyleHook, RADIUS, SHADOWS, SPACING, useTheme } from '@/theme';

const FAVORITE_ICONS = { home: 'home', work: 'briefcase' } as const;

interface Props {
  /** `isOutlined` is true on a `surface` background, where a border replaces the shadow. */
  isOutlined?: boolean;
  onChoose: (place: SavedPlace) => void;
}

export function FavoriteTiles({ isOutlined, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { favorites, editFavorite } = useFavorites();
  return (
    <View style={[styles.tiles, !hasLargeText && styles.row]}>
      {favorites.map(({ kind, place }) => (
        <View
          key={kind}
          style={[
            styles.tile,
            isOutlined ? styles.outlined : SHADOWS.card,
            !hasLargeText && styles.fill,
          ]}
        >
          <Touchable
            onPress={() => (place ? onChoose(place) : editFavorite(kind))}
            style={styles.content}
          >
            <IconTile icon={FAVORITE_ICONS[kind]} />
            <View style={styles.fill}>
              <Text variant='bodyStrong' maxScale={1.6}>
                {t(`common.favorites.${kind}`)}
              </Text>
              <Text
                variant='caption'
                color='secondary'
                numberOfLines={1}
                maxScale={1.6}
              >
                {place ? place.area || place.name : t('plan.favorites.add')}
              </Text>
            </View>
          </Touchable>
          {place && (
            <View style={styles.editButton}>
              <IconButton
                icon='ellipsis-vertical'
                color='secondary'
                accessibilityLabel={t(`plan.favorites.edit.${kind}`)}
                onPress={() => editFavorite(kind)}
              />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: 0,
  },
  editButton: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
}));
