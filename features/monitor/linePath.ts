/** Builds the smooth line of a chart. */

/** An SVG path through `points`. Each curve is level at both ends, so it never overshoots. */
export function buildLinePath(points: { x: number; y: number }[]): string {
  return points
    .map(({ x, y }, index) => {
      const previous = points[index - 1];
      if (previous === undefined) return `M${x} ${y}`;
      const middleX = (previous.x + x) / 2;
      return `C${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
    })
    .join("");
}
