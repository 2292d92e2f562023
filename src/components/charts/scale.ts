type Span = readonly [number, number];

/** Maps one span onto another. Swap them for the way back. */
export function scale([from, to]: Span, [start, end]: Span): (value: number) => number {
  return (value) => start + ((value - from) / (to - from || 1)) * (end - start);
}

/** Path data for a rectangle, so that many of one colour are a single element. */
export function rectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}
