import type { MapPadding } from '@/platform/map';

import type { Vector } from './mercator';
import { LABEL_KINDS, type MapLabel } from './tileFormat';
import { toPixel, type Viewport } from './viewport';

export interface PlacedLabel extends MapLabel {
  pixel: Vector;
}

interface LabelBox {
  center: Vector;
  halfWidth: number;
  halfHeight: number;
}

const CHARACTER_WIDTH_PX = 6.6;
const LINE_HEIGHT_PX = 12;
const LABEL_SPACING_PX: Record<MapLabel['kind'], number> = {
  town: 24,
  state: 8,
  neighborhood: 52,
  majorRoad: 12,
  minorRoad: 12,
};
/** `AREA_LABEL_OFFSETS_PX` holds the candidate offsets of an area label, in order of preference. */
// prettier-ignore
const AREA_LABEL_OFFSETS_PX = [[0, 0], [0, -20], [0, 20], [-45, 0], [45, 0]];
const OBSTACLE_CLEARANCE_PX = 8;

function getLabelBox({ text, angleDeg, pixel }: PlacedLabel): LabelBox {
  const halfLength = (text.length * CHARACTER_WIDTH_PX) / 2;
  const angle = (angleDeg * Math.PI) / 180;
  return {
    center: pixel,
    halfWidth: halfLength * Math.abs(Math.cos(angle)) + LINE_HEIGHT_PX / 2,
    halfHeight: halfLength * Math.abs(Math.sin(angle)) + LINE_HEIGHT_PX / 2,
  };
}

function isNearBox(
  box: LabelBox,
  pixel: Vector,
  marginX: number,
  marginY = marginX,
): boolean {
  return (
    Math.abs(box.center.x - pixel.x) < box.halfWidth + marginX &&
    Math.abs(box.center.y - pixel.y) < box.halfHeight + marginY
  );
}

function isInsideFrame(
  { center, halfWidth, halfHeight }: LabelBox,
  viewport: Viewport,
  padding: MapPadding,
): boolean {
  return (
    Math.min(center.x, viewport.width - center.x) > halfWidth &&
    Math.min(
      center.y - padding.top,
      viewport.height - padding.bottom - center.y,
    ) > halfHeight
  );
}

function listPlacements(label: MapLabel, viewport: Viewport): PlacedLabel[] {
  const { x, y } = toPixel(viewport, label.point);
  const isArea = label.kind === 'neighborhood' || label.kind === 'state';
  const offsets = isArea ? AREA_LABEL_OFFSETS_PX : [[0, 0]];
  const isRoad = label.kind === 'majorRoad' || label.kind === 'minorRoad';
  // `angleDeg` of a road label follows `headingDeg`, wrapped to the range -90° to 90° so that the
  // text stays upright.
  const angleDeg = isRoad
    ? ((label.angleDeg - viewport.headingDeg + 630) % 180) - 90
    : 0;
  return offsets.map(([right, down]) => ({
    ...label,
    angleDeg,
    pixel: { x: x + right, y: y + down },
  }));
}

/** Selects labels with unique text that lie inside `padding` and overlap neither each other nor `obstaclePixels`. */
export function placeLabels(
  labels: MapLabel[],
  viewport: Viewport,
  padding: MapPadding,
  obstaclePixels: Vector[],
): PlacedLabel[] {
  const candidates = LABEL_KINDS.flatMap((kind) =>
    labels.filter((label) => label.kind === kind),
  );
  const placedByText = new Map<string, PlacedLabel>();
  const placedBoxes: LabelBox[] = [];

  for (const label of candidates.flatMap((candidate) =>
    listPlacements(candidate, viewport),
  )) {
    const box = getLabelBox(label);
    if (placedByText.has(label.text) || !isInsideFrame(box, viewport, padding))
      continue;
    const spacing = LABEL_SPACING_PX[label.kind];
    const isBlocked =
      placedBoxes.some((other) =>
        isNearBox(
          box,
          other.center,
          other.halfWidth + spacing,
          other.halfHeight + spacing,
        ),
      ) ||
      obstaclePixels.some((pixel) =>
        isNearBox(box, pixel, OBSTACLE_CLEARANCE_PX),
      );
    if (isBlocked) continue;
    placedByText.set(label.text, label);
    placedBoxes.push(box);
  }
  return [...placedByText.values()];
}
