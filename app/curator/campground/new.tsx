import { CampgroundEditor } from '@/components/curator/editor/CampgroundEditor';

export default function NewCampgroundScreen() {
  return <CampgroundEditor />;
}
