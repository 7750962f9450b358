/** Joins the parts that are present into one line, as in "Norwalk, WI · 3 mi away". */
export function joinDetails(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
