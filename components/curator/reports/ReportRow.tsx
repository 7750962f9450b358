import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ReviewRow } from '@/components/reviews/ReviewRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useResolveReport, type Report } from '@/lib/curator/reports/useReports';
import { joinDetails } from '@/lib/format/joinDetails';
import { REPORT_REASON_LABELS } from '@/lib/reports/reasons';
import { formatReviewAge } from '@/lib/reviews/formatReviewAge';
import { SPACING } from '@/lib/theme/tokens';
import { DeleteReviewButton } from './DeleteReviewButton';

export function ReportRow({ report }: { report: Report }) {
  const { review, message, campgroundName } = report;
  const resolution = useResolveReport(report.id);
  const reason = REPORT_REASON_LABELS[report.reason];
  const isOpen = report.resolvedAt === null;

  return (
    <View>
      <ListRow
        title={reason}
        titleVariant="headline"
        subtitle={joinDetails([
          review ? `Review of ${campgroundName}` : campgroundName,
          formatReviewAge(report.createdAt),
        ])}
        leading={
          <IconTile icon={review ? 'chatbubble-outline' : 'flag-outline'} tone={isOpen ? 'warning' : 'neutral'} />
        }
        trailing={<Chevron />}
        onPress={() => router.push(`/curator/campground/${report.campgroundId}`)}
      />
      {(message !== '' || review || isOpen) && (
        <View style={styles.body}>
          {message !== '' && <Text color="textSecondary">“{message}”</Text>}
          {review && (
            <Card layout="rows">
              <ReviewRow review={review} action={<DeleteReviewButton review={review} />} />
            </Card>
          )}
          {isOpen && (
            <Button
              label={review ? 'Keep review and resolve' : 'Resolve'}
              aria-label={`Resolve: ${reason}, ${campgroundName}`}
              variant="tinted"
              icon="checkmark"
              isLoading={resolution.isPending}
              onPress={() => resolution.mutate()}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg },
});
