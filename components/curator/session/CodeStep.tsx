import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { getErrorMessage } from '@/lib/api/ApiError';
import {
  CODE_LENGTH,
  extractCode,
  useRequestCode,
  useResendCountdown,
  useVerifyCode,
} from '@/lib/curator/session/useSignIn';
import { TYPOGRAPHY } from '@/lib/theme/typography';

export function CodeStep({ email }: { email: string }) {
  const [code, setCode] = useState('');
  const verification = useVerifyCode(email);
  const codeRequest = useRequestCode();
  const [remainingSeconds, restartCountdown] = useResendCountdown();

  function handleChange(text: string) {
    const nextCode = extractCode(text);
    if (nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  function resendCode() {
    handleChange('');
    codeRequest.mutate(email, { onSuccess: restartCountdown });
  }

  return (
    <>
      <ScreenScrollView>
        <Section title="Check your email">
          <Text color="textSecondary">
            If <Text variant="bodyStrong">{email}</Text> belongs to a curator, a code is on its way.
          </Text>
          {/* No maxLength, which would truncate pasted text before its digits are extracted. */}
          <TextField
            label={`${CODE_LENGTH}-digit code`}
            error={verification.error ? getErrorMessage(verification.error) : undefined}
            value={code}
            onChangeText={handleChange}
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            style={styles.code}
          />
          {codeRequest.isSuccess && (
            <Notice tone="success" message="We sent a new code. The old one no longer works." />
          )}
          {codeRequest.isError && <Notice tone="error" message={getErrorMessage(codeRequest.error)} />}
          {remainingSeconds > 0 ? (
            <Text variant="support" color="textMuted" align="center">
              You can send a new code in {remainingSeconds} s
            </Text>
          ) : (
            <Button label="Send a new code" variant="text" isLoading={codeRequest.isPending} onPress={resendCode} />
          )}
        </Section>
      </ScreenScrollView>
      <ActionBar>
        <Button
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  code: { ...TYPOGRAPHY.figure, letterSpacing: 12, textAlign: 'center' },
});
