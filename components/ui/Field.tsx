import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/lib/feedback/useAnnouncement';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` while set. */
  error?: string;
}

/** A form control with its label above, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="supportStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Row gap="xs" role="alert" accessible>
          <Icon name="alert-circle" size={15} color="error" />
          <Text variant="caption" color="error" style={styles.error}>
            {error}
          </Text>
        </Row>
      ) : hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flex: 1 },
});
