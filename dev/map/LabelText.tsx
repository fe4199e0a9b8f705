import type { CSSProperties, ReactElement } from 'react';

import { FONTS, useTheme } from '@/theme';

import type { PlacedLabel } from './placeLabels';

const AREA_STYLE: CSSProperties = {
  fontFamily: FONTS.bold,
  fontSize: 9,
  letterSpacing: 0.5,
  textTransform: 'uppercase',
};
const ROAD_STYLE = {
  fontFamily: FONTS.semiBold,
  fontSize: 10,
};
const LABEL_STYLES: Record<PlacedLabel['kind'], CSSProperties> = {
  town: { fontFamily: FONTS.bold, fontSize: 11 },
  state: AREA_STYLE,
  neighborhood: AREA_STYLE,
  majorRoad: ROAD_STYLE,
  minorRoad: ROAD_STYLE,
};

export function LabelText({ label }: { label: PlacedLabel }): ReactElement {
  const colors = useTheme().colors.map;
  return (
    <text
      transform={`translate(${label.pixel.x} ${label.pixel.y}) rotate(${label.angleDeg})`}
      textAnchor='middle'
      dominantBaseline='central'
      fill={colors.label}
      fillOpacity={0.85}
      stroke={colors.land}
      strokeWidth={2.5}
      strokeLinejoin='round'
      paintOrder='stroke'
      style={LABEL_STYLES[label.kind]}
    >
      {label.text}
    </text>
  );
}
