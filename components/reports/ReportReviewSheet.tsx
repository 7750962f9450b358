import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useApi } from '@/lib/api/client';
import { REPORT_REASON_LABELS, REVIEW_REPORT_REASONS, type ReportReason } from '@/lib/reports/reasons';
import { reportReview } from '@/lib/reports/sendReports';
import type { Review } from '@/lib/reviews/types';

/** Open while `review` is set. */
export function ReportReviewSheet({ review, onClose }: { review: Review | null; onClose: () => void }) {
  const api = useApi();

  function selectReason(reason: ReportReason) {
    onClose();
    if (review) reportReview(api, review, reason);
  }

  return (
    <Sheet isOpen={review !== null} onClose={onClose} title="Report this review">
      <Text color="textSecondary">Choose a reason. A curator will read the review, and you won’t see it again.</Text>
      <Card layout="rows">
        {REVIEW_REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={REPORT_REASON_LABELS[reason]}
            trailing={<Chevron />}
            onPress={() => selectReason(reason)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
