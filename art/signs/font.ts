import { readFileSync } from 'node:fs';
import { parse, type Font, type PathCommand } from 'opentype.js';
import { inset, type Point } from './geometry';

const FILE = '@expo-google-fonts/overpass/600SemiBold/Overpass_600SemiBold.ttf';
const CAP_HEIGHT = 0.7;

/** A TrueType contour: points on the curve, and the control points of the quadratics between them. */
type Contour = { point: Point; control: boolean }[];

let font: Font | undefined;

function contoursOf(commands: PathCommand[]): Contour[] {
  const contours: Contour[] = [];
  const same = (a: Point, b: Point) => Math.hypot(a[0] - b[0], a[1] - b[1]) < 1e-6;
  const add = (point: Point, control: boolean) => {
    const contour = contours.at(-1)!;
    const repeats = contour.length > 0 && (same(point, contour.at(-1)!.point) || same(point, contour[0]!.point));
    if (!repeats) contour.push({ point, control });
  };
  for (const command of commands) {
    if (command.type === 'M') contours.push([]);
    if (command.type === 'Q') add([command.x1, command.y1], true);
    if (command.type !== 'Z') add([command.x, command.y], false);
  }
  return contours;
}

/** One character, measured in cap heights from the left end of its baseline. */
export function glyph(character: string) {
  font ??= parse(new Uint8Array(readFileSync(require.resolve(FILE))).buffer);
  const source = font.charToGlyph(character);
  const unit = font.unitsPerEm * CAP_HEIGHT;
  const { x1, x2 } = source.getBoundingBox();
  return {
    advance: (source.advanceWidth ?? 0) / unit,
    left: x1 / unit,
    right: x2 / unit,
    contours: contoursOf(source.getPath(0, 0, 1 / CAP_HEIGHT).commands),
  };
}

/** Path data for a character whose points go through `place` and whose upright strokes gain `thicken` a side. */
export function outline(character: string, place: (point: Point) => Point, thicken: number): string {
  const paths = glyph(character).contours.map((contour) => {
    const points = inset(
      contour.map(({ point }) => place(point)),
      -thicken,
      0,
    );
    const steps = points.map(([x, y], index) => {
      if (index === 0) return `M${x} ${y}`;
      if (contour[index]!.control) return `Q${x} ${y}`;
      return `${contour[index - 1]!.control ? ' ' : 'L'}${x} ${y}`;
    });
    return `${steps.join('')}${contour.at(-1)!.control ? ` ${points[0]!.join(' ')}` : ''}Z`;
  });
  return paths.join('');
}
