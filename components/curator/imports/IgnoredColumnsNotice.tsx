import { useState } from 'react';
import { Notice } from '@/components/ui/Notice';

/** A GIS export has dozens of columns, which would push the rows off the screen. */
const COLLAPSED_COUNT = 4;

export function IgnoredColumnsNotice({ columnNames }: { columnNames: string[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownNames = isExpanded ? columnNames : columnNames.slice(0, COLLAPSED_COUNT);
  const hiddenCount = columnNames.length - shownNames.length;
  const action = hiddenCount > 0 ? { label: `${hiddenCount} more`, onPress: () => setIsExpanded(true) } : undefined;
  return <Notice message={`Ignored columns: ${shownNames.join(', ')}`} action={action} />;
}
