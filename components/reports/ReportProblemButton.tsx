import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import type { Campground } from '@/lib/catalog/types';

export function ReportProblemButton({ campground }: { campground: Campground }) {
  return (
    <Button
      variant="text"
      icon="flag-outline"
      label="Report a problem"
      onPress={() => router.push(`/campground/${campground.id}/report`)}
    />
  );
}
