import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

interface Props {
  size: number;
  halo: { radius: number; color: string };
  dot: { radius: number; color: string };
  outline: { width: number; color: string };
  /** `children` holds SVG elements that are drawn over the dot, with the origin at its center. */
  children?: ReactNode;
}

const HALO_OPACITY = 0.2;

export function HaloDot({
  size,
  halo,
  dot,
  outline,
  children,
}: Props): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
    >
      <Circle r={halo.radius} fill={halo.color} opacity={HALO_OPACITY} />
      <Circle
        r={dot.radius}
        fill={dot.color}
        stroke={outline.color}
        strokeWidth={outline.width}
      />
      {children}
    </Svg>
  );
}
