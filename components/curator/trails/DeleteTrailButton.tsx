import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { CuratorTrail } from '@/lib/curator/trails/types';
import { formatCount } from '@/lib/format/count';
import { joinDetails } from '@/lib/format/joinDetails';

interface DeleteTrailButtonProps {
  trail: CuratorTrail;
  isDeleting: boolean;
  onDelete: () => void;
}

export function DeleteTrailButton({ trail, isDeleting, onDelete }: DeleteTrailButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const linkCount = trail.connectedTrailIds.length;
  const dependents = joinDetails(
    [
      trail.campgroundCount > 0 && formatCount(trail.campgroundCount, 'campground'),
      linkCount > 0 && formatCount(linkCount, 'linked trail'),
    ],
    ' and ',
  );
  return (
    <>
      <Button
        label="Delete trail"
        variant="destructive"
        icon="trash-outline"
        isLoading={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete this trail?"
        message={`${trail.name} will be removed from ${dependents || 'the catalog'}. This can’t be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
