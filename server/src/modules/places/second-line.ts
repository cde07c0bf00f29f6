/** Joins the distinct `parts` that add something to `label` into a place's `formatted` text. */
export function formatSecondLine(
  label: string,
  parts: (string | undefined)[],
): string {
  return [...new Set(parts)].filter(part => part && part !== label).join(', ');
}
