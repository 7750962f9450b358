import { CampgroundSubscreen } from '@/components/campground/CampgroundSubscreen';
import { ReportForm } from '@/components/reports/ReportForm';

export default function ReportProblemScreen() {
  return (
    <CampgroundSubscreen title="Report a problem">
      {(campground) => <ReportForm campground={campground} />}
    </CampgroundSubscreen>
  );
}
