import { LegalPage } from '@/components/legal/LegalPage';
import { TERMS } from '@/components/legal/terms';

export default function TermsScreen() {
  return <LegalPage {...TERMS} />;
}
