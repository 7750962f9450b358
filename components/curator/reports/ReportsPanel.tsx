import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '@/components/curator/lists/PagedList';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { useReportPages, type ReportStatus } from '@/lib/curator/reports/useReports';
import { GUTTER, SPACING } from '@/lib/theme/tokens';
import { ReportRow } from './ReportRow';

const EMPTY_STATES = {
  open: {
    illustration: 'alpine',
    title: 'All clear',
    message: 'When a traveler reports a campground or a review, it shows up here.',
  },
  resolved: { icon: 'checkmark-done', title: 'Nothing resolved yet', message: 'Reports that you resolve stay here.' },
} as const;

export function ReportsPanel() {
  const [status, setStatus] = useState<ReportStatus>('open');
  const query = useReportPages(status);

  return (
    <>
      <Row wrap role="radiogroup" aria-label="Report status" style={styles.filter}>
        <Chip role="radio" label="Open" isSelected={status === 'open'} onPress={() => setStatus('open')} />
        <Chip role="radio" label="Resolved" isSelected={status === 'resolved'} onPress={() => setStatus('resolved')} />
      </Row>
      <PagedList
        key={status}
        itemsName="reports"
        query={query}
        items={query.data?.pages.flatMap((page) => page.reports) ?? []}
        // The list recycles its rows, and the key keeps one report's pending write from showing on another.
        renderRow={(report) => <ReportRow key={report.id} report={report} />}
        emptyState={EMPTY_STATES[status]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
