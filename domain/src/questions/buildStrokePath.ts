import type { Stroke } from './answer';

/** Returns SVG path data for `strokes`, scaled to `width` by `height`. */
export function buildStrokePath(strokes: Stroke[], width: number, height: number): string {
  const formatPoint = (x: number, y: number): string =>
    `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`;

  // Each point is the control point of a curve to the midpoint of the next segment.
  // The zero-length line at the start makes a stroke of one point visible as a dot.
  const commands = strokes.flatMap((stroke) =>
    stroke.map(([x, y], index) => {
      const [nextX, nextY] = stroke[index + 1] ?? [x, y];
      const point = formatPoint(x, y);
      const midpoint = formatPoint((x + nextX) / 2, (y + nextY) / 2);
      return index === 0 ? `M${point}L${point}` : `Q${point} ${midpoint}`;
    }),
  );
  return commands.join('');
}
