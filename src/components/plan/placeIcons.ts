import type { IconName } from '@/components/ui';
import type { Place } from '@/services/planning/RoutingService';
import type { Tone } from '@/theme';

interface PlaceIcon {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_ICONS: Record<
  NonNullable<Place['category']>,
  PlaceIcon
> = {
  airport: { icon: 'airplane', tone: 'primary' },
  attraction: { icon: 'camera', tone: 'low' },
  bar: { icon: 'beer', tone: 'moderate' },
  charging: { icon: 'flash', tone: 'primary' },
  coffee: { icon: 'cafe', tone: 'moderate' },
  food: { icon: 'restaurant', tone: 'moderate' },
  fuel: { icon: 'water', tone: 'primary' },
  groceries: { icon: 'cart', tone: 'moderate' },
  hospital: { icon: 'medkit', tone: 'high' },
  hotel: { icon: 'bed', tone: 'primary' },
  park: { icon: 'leaf', tone: 'low' },
  parking: { icon: 'car', tone: 'primary' },
  pharmacy: { icon: 'bandage', tone: 'high' },
  school: { icon: 'school', tone: 'primary' },
  shop: { icon: 'bag-handle', tone: 'moderate' },
  sport: { icon: 'barbell', tone: 'low' },
  station: { icon: 'train', tone: 'primary' },
  worship: { icon: 'rose', tone: 'neutral' },
};

const KIND_ICONS: Record<Place['kind'], IconName> = {
  address: 'location',
  junction: 'git-merge',
  poi: 'pin',
  point: 'locate',
  postcode: 'mail',
  street: 'trail-sign',
  town: 'business',
};

export function getPlaceIcon({ category, kind }: Place): PlaceIcon {
  return category
    ? CATEGORY_ICONS[category]
    : { icon: KIND_ICONS[kind], tone: 'primary' };
}
