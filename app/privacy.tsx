import { LegalPage } from '@/components/legal/LegalPage';
import { PRIVACY_POLICY } from '@/components/legal/privacyPolicy';

export default function PrivacyScreen() {
  return <LegalPage {...PRIVACY_POLICY} />;
}
