import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import { PhotoGalleryEditor } from './PhotoGalleryEditor';

interface PhotosEditorProps {
  /** Null until the campground is saved, which an upload requires. */
  campground: CuratorCampground | null;
  onSaveDraft: () => void;
}

export function PhotosEditor({ campground, onSaveDraft }: PhotosEditorProps) {
  return (
    <Section title="Photos">
      {campground ? (
        <PhotoGalleryEditor campground={campground} />
      ) : (
        <Button label="Save draft to add photos" variant="secondary" icon="images-outline" onPress={onSaveDraft} />
      )}
    </Section>
  );
}
