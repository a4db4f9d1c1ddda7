import { getPointOnCircle, type ShapeFamily } from '@wellmet/core';
import {
  createCirclePath,
  createPetalRingPath,
  createPolygonPath,
} from '../../arcade/art/svg-paths';

interface ShapeVariant {
  /** Read by screen readers. */
  description: string;
  outlinePath: string;
  /** Drawn in a lighter colour over the outline. */
  highlightPath: string;
  /** 0 for a shape without a hole. */
  holeRadius: number;
}

/** A radius, and an angle as a fraction of one sector. */
type SectorPoint = [radius: number, sectorFraction: number];

/** Repeats `points` in each of `sectorCount` equal sectors, clockwise from straight up. */
function repeatSector(sectorCount: number, points: SectorPoint[]) {
  return Array.from({ length: sectorCount }, (_, sectorIndex) =>
    points.map(([radius, sectorFraction]) => {
      const turnFraction = (sectorIndex + sectorFraction) / sectorCount - 0.25;
      return getPointOnCircle({ x: 0, y: 0 }, radius, 2 * Math.PI * turnFraction);
    }),
  );
}

function createOutlinePath(sectorCount: number, ...points: SectorPoint[]): string {
  return createPolygonPath(repeatSector(sectorCount, points).flat());
}

function createFacetsPath(sectorCount: number, ...points: SectorPoint[]): string {
  return repeatSector(sectorCount, points).map(createPolygonPath).join('');
}

function createFlower(petalCount: number): ShapeVariant {
  const petal = { length: 50, width: 130 / petalCount, angleDegrees: 0, isRounded: true };
  return {
    description: `flower with ${petalCount} petals`,
    outlinePath: createPetalRingPath(petalCount, petal),
    highlightPath: createPetalRingPath(petalCount, { ...petal, length: 32, width: 9 }),
    holeRadius: 9,
  };
}

function createStar(pointCount: number): ShapeVariant {
  return {
    description: `star with ${pointCount} points`,
    outlinePath: createOutlinePath(pointCount, [52, 0], [26, 0.5]),
    highlightPath: createFacetsPath(pointCount, [0, 0], [52, 0], [26, -0.5]),
    holeRadius: 0,
  };
}

function createGem(sideCount: number): ShapeVariant {
  return {
    description: `gem with ${sideCount} sides`,
    outlinePath: createOutlinePath(sideCount, [48, 0]),
    highlightPath:
      createOutlinePath(sideCount, [20, 0.5]) +
      createFacetsPath(sideCount, [48, 0], [26, 0.5], [26, -0.5]),
    holeRadius: 0,
  };
}

function createGear(toothCount: number): ShapeVariant {
  return {
    description: `gear with ${toothCount} teeth`,
    outlinePath: createOutlinePath(toothCount, [35, -0.3], [50, -0.16], [50, 0.16], [35, 0.3]),
    highlightPath: createCirclePath(23),
    holeRadius: 14,
  };
}

function createPinwheel(direction: 1 | -1): ShapeVariant {
  const bladeTip: SectorPoint = [52, 0.5 * direction];
  return {
    description: `pinwheel turning ${direction === 1 ? 'right' : 'left'}`,
    outlinePath: createFacetsPath(4, [0, 0], [36, -0.25 * direction], bladeTip),
    highlightPath: createFacetsPath(4, [0, 0], [24, 0.05 * direction], bladeTip),
    holeRadius: 5,
  };
}

export const SHAPE_VARIANTS: Record<ShapeFamily, [ShapeVariant, ShapeVariant]> = {
  flower: [createFlower(5), createFlower(6)],
  star: [createStar(5), createStar(6)],
  gem: [createGem(5), createGem(6)],
  gear: [createGear(6), createGear(8)],
  pinwheel: [createPinwheel(1), createPinwheel(-1)],
};
