import type { CSSProperties, ReactElement } from 'react';

import { useTheme } from '@/theme';

import type { PlacedLabel } from './placeLabels';

const BOLD_FONT = 'PlusJakartaSans_700Bold, sans-serif';
const ROAD_STYLE = {
  fontFamily: 'PlusJakartaSans_600SemiBold, sans-serif',
  fontSize: 10,
};
const LABEL_STYLES: Record<PlacedLabel['kind'], CSSProperties> = {
  town: { fontFamily: BOLD_FONT, fontSize: 12 },
  neighbourhood: {
    fontFamily: BOLD_FONT,
    fontSize: 9,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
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
