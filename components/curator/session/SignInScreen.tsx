import { useState } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface SignInScreenProps {
  isSessionExpired?: boolean;
  onBack?: () => void;
}

export function SignInScreen({ isSessionExpired = false, onBack }: SignInScreenProps) {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen>
      <ScreenHeader title="Curator sign-in" onBack={isCodeSent ? () => setIsCodeSent(false) : onBack} />
      {isCodeSent ? (
        <CodeStep email={email} />
      ) : (
        <EmailStep initialEmail={email} isSessionExpired={isSessionExpired} onCodeSent={handleCodeSent} />
      )}
    </Screen>
  );
}
