import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Campground } from '@/lib/catalog/types';
import { describeOpenStatus } from '@/lib/hours/describeOpenStatus';
import { useClockFormat } from '@/lib/hours/useClockFormat';
import { useLocalTime } from '@/lib/hours/useLocalTime';

/** Whether the campground is open now, and when that changes. It is absent without hours or a usable time zone. */
export function OpenStatusBadge({ campground: { hours = [], timeZone } }: { campground: Campground }) {
  const localTime = useLocalTime(timeZone);
  const clockFormat = useClockFormat();
  const status = localTime && describeOpenStatus(hours, localTime, clockFormat);
  if (!status) return null;
  return (
    <Row wrap accessible>
      <Badge label={status.label} tone={status.tone} />
      {status.nextChange && (
        <Text variant="support" color="textSecondary">
          {status.nextChange}
        </Text>
      )}
    </Row>
  );
}
