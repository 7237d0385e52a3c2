// Flattens any part of a line book into its lines.

export function linesIn(part: object): string[] {
  return Object.values(part).flatMap((value: string | object) =>
    typeof value === 'string' ? [value] : linesIn(value)
  );
}
