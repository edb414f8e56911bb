export type Point = readonly [x: number, y: number];

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** The point at `radius` from the middle of a sign, on a compass `bearing` (0 is up, 90 is right). */
export const polar = (radius: number, bearing: number): Point => [
  50 + radius * Math.sin(radians(bearing)),
  50 - radius * Math.cos(radians(bearing)),
];

export function direction([fromX, fromY]: Point, [toX, toY]: Point): Point {
  const length = Math.hypot(toX - fromX, toY - fromY);
  return [(toX - fromX) / length, (toY - fromY) / length];
}

/** Each corner of a closed outline, with the directions that lead into and out of it. */
export function corners(outline: readonly Point[]) {
  return outline.map((point, index) => ({
    point,
    into: direction(outline.at(index - 1)!, point),
    out: direction(point, outline[(index + 1) % outline.length]!),
  }));
}

/** Moves every edge of a clockwise outline inward, or outward for a negative distance. */
export function inset(outline: readonly Point[], across: number, down = across): Point[] {
  return corners(outline).map(({ point: [x, y], into, out }) => {
    // The floor keeps a hairpin corner from growing a spike.
    const miter = Math.max(0.15, 1 + into[0] * out[0] + into[1] * out[1]);
    return [x - (across * (into[1] + out[1])) / miter, y + (down * (into[0] + out[0])) / miter];
  });
}

export function roundedPath(outline: readonly Point[], radius: number | readonly number[]): string {
  const arcs = corners(outline).map(({ point: [x, y], into, out }, index) => {
    const r = typeof radius === 'number' ? radius : (radius[index] ?? 0);
    const turn = Math.atan2(into[0] * out[1] - into[1] * out[0], into[0] * out[0] + into[1] * out[1]);
    const reach = r * Math.tan(Math.abs(turn) / 2);
    const start = `${x - into[0] * reach} ${y - into[1] * reach}`;
    return r > 0 ? `${start}A${r} ${r} 0 0 ${turn > 0 ? 1 : 0} ${x + out[0] * reach} ${y + out[1] * reach}` : start;
  });
  return `M${arcs.join('L')}Z`;
}

export const rectangle = (left: number, top: number, width: number, height: number): Point[] => [
  [left, top],
  [left + width, top],
  [left + width, top + height],
  [left, top + height],
];
