import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useCuratorCampground } from '@/lib/curator/campgrounds/queries';
import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import { rebaseForm } from '@/lib/curator/forms/rebaseForm';
import { campgroundFormSchema, toFormValues, type CampgroundFormValues } from './campgroundForm';

export interface EditorTarget {
  /** Generated on the device for a new campground, so that a retried create adds no duplicate. */
  id: string;
  /** Undefined for a new campground. */
  campground?: CuratorCampground;
  initialValues: CampgroundFormValues;
}

/** The editor's form, and the saved campground that it is based on. */
export function useCampgroundForm({ id, campground: initialCampground, initialValues }: EditorTarget) {
  const form = useForm({
    resolver: zodResolver(campgroundFormSchema),
    defaultValues: initialValues,
    mode: 'onTouched',
  });
  const [baseCampground, setBaseCampground] = useState(initialCampground);
  const { data: fetchedCampground } = useCuratorCampground(id, { enabled: baseCampground !== undefined });
  // Photos and ratings change without a new revision, so the fetched campground wins a tie.
  const isFetchedCurrent = (fetchedCampground?.revision ?? 0) >= (baseCampground?.revision ?? 0);

  /** Bases the form on `campground`, and keeps the edits made since `baselineValues`. */
  function rebaseOnCampground(campground: CuratorCampground, baselineValues?: CampgroundFormValues) {
    setBaseCampground(campground);
    rebaseForm(form, toFormValues(campground), baselineValues);
  }

  return {
    id,
    form,
    /** Undefined until the first save. */
    campground: isFetchedCurrent ? fetchedCampground : baseCampground,
    baseRevision: baseCampground?.revision,
    rebaseOnCampground,
  };
}

export type CampgroundForm = ReturnType<typeof useCampgroundForm>;
