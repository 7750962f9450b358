import { useEffect, useEffectEvent, useRef, type ComponentRef } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ContactFields } from '@/components/curator/forms/ContactFields';
import { FormSwitchRow } from '@/components/curator/forms/FormSwitchRow';
import { HoursSection } from '@/components/curator/hours/HoursSection';
import { LocationSection } from '@/components/curator/location/LocationSection';
import { PhotosEditor } from '@/components/curator/photos/PhotosEditor';
import { CuratorReviewsSection } from '@/components/curator/reviews/CuratorReviewsSection';
import { Card } from '@/components/ui/Card';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import { findSectionForError, type EditorSection } from '@/lib/curator/editor/usePublishChecklist';
import type { CampgroundSave } from '@/lib/curator/editor/useSaveCampground';
import { BasicsSection } from './BasicsSection';
import { NoteField } from './NoteField';
import { PublishChecklist } from './PublishChecklist';
import { TrailsSection } from './TrailsSection';

interface EditorSectionsProps {
  id: string;
  campground?: CuratorCampground;
  save: CampgroundSave;
}

/** The scrolling body of the editor. What publishing needs comes first. */
export function EditorSections({ id, campground, save }: EditorSectionsProps) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScreenScrollView>>(null);
  const sectionOffsetsRef = useRef<Partial<Record<EditorSection, number>>>({});

  function recordOffset(section: EditorSection, event: LayoutChangeEvent) {
    sectionOffsetsRef.current[section] = event.nativeEvent.layout.y;
  }

  function scrollToSection(section: EditorSection) {
    scrollViewRef.current?.scrollTo({ y: sectionOffsetsRef.current[section], animated: !isMotionReduced });
  }

  const scrollToErrorSection = useEffectEvent((error: unknown) => {
    const section = findSectionForError(error);
    if (section) scrollToSection(section);
  });
  useEffect(() => scrollToErrorSection(save.error), [save.error]);

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <PublishChecklist
        campground={campground}
        hasTriedPublishing={save.hasTriedPublishing}
        onSelect={scrollToSection}
      />
      <View onLayout={(event) => recordOffset('basics', event)}>
        <BasicsSection />
      </View>
      <View onLayout={(event) => recordOffset('location', event)}>
        <LocationSection campgroundId={id} />
      </View>
      <View onLayout={(event) => recordOffset('trails', event)}>
        <TrailsSection verifiedAt={campground?.verifiedAt} />
      </View>
      <Section title="Amenities">
        <Card>
          <FormSwitchRow
            name="accessibleRestroom"
            label="Accessible restroom"
            hint="Leave off unless it’s confirmed."
          />
        </Card>
        <NoteField name="hookupNote" label="Hookup details" placeholder="Example: 30 and 50 amp, rigs to 45 ft" />
      </Section>
      <HoursSection savedTimeZone={campground?.timeZone} />
      <Section title="Contact">
        <ContactFields />
      </Section>
      <PhotosEditor campground={campground ?? null} onSaveDraft={() => save.submitForm('save')} />
      {campground && <CuratorReviewsSection campground={campground} />}
    </ScreenScrollView>
  );
}
