/** Formats a count with its noun, as in "1 trail" or "1,204 campgrounds". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
