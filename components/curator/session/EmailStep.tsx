import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FormTextField } from '@/components/curator/forms/FormTextField';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/lib/api/ApiError';
import { useRequestCode } from '@/lib/curator/session/useSignIn';
import { RADIUS } from '@/lib/theme/tokens';

const emailFormSchema = z.object({ email: z.string().trim().check(z.email('Enter a valid email address.')) });

interface EmailStepProps {
  initialEmail: string;
  isSessionExpired: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, isSessionExpired, onCodeSent }: EmailStepProps) {
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: initialEmail } });
  const codeRequest = useRequestCode();

  const submitEmail = form.handleSubmit(({ email }) =>
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => form.setError('email', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <FormProvider {...form}>
      <ScreenScrollView>
        <Illustration
          name={isSessionExpired ? 'night' : 'river'}
          contentPosition="bottom"
          style={styles.illustration}
        />
        <Section title={isSessionExpired ? 'Your session ended' : 'Keep the catalog rolling'}>
          <Text color="textSecondary">
            {isSessionExpired
              ? 'Sign in again to pick up where you left off. Everything you typed is still there.'
              : 'Curators check every campground in Rackless. Enter your email and we’ll send you a code.'}
          </Text>
          <FormTextField
            name="email"
            label="Email"
            hint="Travelers don’t need an account."
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => submitEmail()}
          />
        </Section>
      </ScreenScrollView>
      <ActionBar>
        <Button label="Send code" isLoading={codeRequest.isPending} onPress={submitEmail} />
      </ActionBar>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  illustration: { aspectRatio: 1.8, borderRadius: RADIUS.card },
});
