import { ReportForm } from '@/components/reports/ReportForm';
import { CampgroundSubscreen } from '@/components/reviews/CampgroundSubscreen';

export default function ReportProblemScreen() {
  return (
    <CampgroundSubscreen title="Report a problem">
      {(campground) => <ReportForm campground={campground} />}
    </CampgroundSubscreen>
  );
}
