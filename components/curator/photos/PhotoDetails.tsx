import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { useCaptionPhoto, useDeletePhoto, useMovePhoto } from '@/lib/curator/photos/photoMutations';
import type { Photo } from '@/lib/photos/types';

const MAX_CAPTION_LENGTH = 200;

/** The caption, the position and the removal of one of `photos`. */
export function PhotoDetails({ photo, photos }: { photo: Photo; photos: Photo[] }) {
  const move = useMovePhoto(photo, photos);
  const captioning = useCaptionPhoto(photo);
  const deletion = useDeletePhoto(photo);
  const [caption, setCaption] = useState(photo.caption ?? '');
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const index = photos.indexOf(photo);

  function saveCaption() {
    const isChanged = caption.trim() !== (photo.caption ?? '');
    const isSending = captioning.isPending && captioning.variables === caption;
    if (isChanged && !isSending && (deletion.isIdle || deletion.isError)) captioning.mutate(caption);
  }

  // Choosing another photo or leaving the screen unmounts the field without a blur event.
  const saveCaptionOnUnmount = useEffectEvent(saveCaption);
  useEffect(() => () => saveCaptionOnUnmount(), []);

  return (
    <Card>
      <TextField
        label="Caption"
        value={caption}
        maxLength={MAX_CAPTION_LENGTH}
        placeholder="What does this photo show?"
        error={captioning.isError ? 'This caption isn’t saved yet.' : undefined}
        enterKeyHint="done"
        onChangeText={setCaption}
        onBlur={saveCaption}
      />
      <Row wrap>
        <IconButton
          icon="arrow-back"
          label="Move earlier"
          variant="muted"
          disabled={index === 0 || move.isPending}
          onPress={() => move.mutate(index - 1)}
        />
        <IconButton
          icon="arrow-forward"
          label="Move later"
          variant="muted"
          disabled={index === photos.length - 1 || move.isPending}
          onPress={() => move.mutate(index + 1)}
        />
        <View style={styles.coverAction}>
          {index > 0 && (
            <Button label="Make cover" variant="text" disabled={move.isPending} onPress={() => move.mutate(0)} />
          )}
        </View>
        <IconButton
          icon="trash-outline"
          label="Remove photo"
          variant="muted"
          color="error"
          disabled={deletion.isPending}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </Row>
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        title="Remove this photo?"
        message="It leaves the campground’s gallery right away. This can’t be undone."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  coverAction: { flexGrow: 1 },
});
