import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import type { CampgroundActions } from '@/lib/curator/editor/useCampgroundActions';

interface EditorMenuProps {
  campground: CuratorCampground;
  actions: CampgroundActions;
  disabled: boolean;
}

/** The actions that the campground's state allows, besides Publish. */
export function EditorMenu({ campground, actions, disabled }: EditorMenuProps) {
  const { name, state, rideAccessVerified, allowedActions } = campground;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function selectAction(runAction: () => void) {
    setIsMenuOpen(false);
    runAction();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        disabled={disabled}
        onPress={() => setIsMenuOpen(true)}
      />
      <Sheet isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} title={name}>
        <Card layout="rows">
          {allowedActions.includes('verify') && (
            <ListRow
              title={rideAccessVerified ? 'Verify again' : 'Verify'}
              subtitle="Marks ride access as checked today"
              leading={<IconTile icon="shield-checkmark-outline" tone="success" />}
              onPress={() => selectAction(() => actions.changeState('verify'))}
            />
          )}
          {allowedActions.includes('unpublish') && (
            <ListRow
              title="Unpublish"
              subtitle="Hides it from travelers for now"
              leading={<IconTile icon="eye-off-outline" tone="warning" />}
              onPress={() => selectAction(() => actions.changeState('unpublish'))}
            />
          )}
          {allowedActions.includes('delete') && (
            <ListRow
              title="Delete"
              titleColor="error"
              subtitle="Removes it with its photos and reviews"
              leading={<IconTile icon="trash-outline" tone="error" />}
              onPress={() => selectAction(() => setIsConfirmingDelete(true))}
            />
          )}
        </Card>
        {!allowedActions.includes('delete') && (
          <Text variant="caption" color="textMuted">
            To delete it, first {state === 'published' ? 'unpublish it' : 'turn off ride access and save'}.
          </Text>
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        title="Delete this campground?"
        message={`${name}, its photos and its reviews will be gone for good.`}
        confirmLabel="Delete campground"
        isDestructive
        onConfirm={actions.deleteCampground}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
