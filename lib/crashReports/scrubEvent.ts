import type { ErrorEvent } from '@sentry/react-native';
import { useEntitlementStore } from '@/lib/entitlements/entitlementStore';

const REPLACEMENT = '[removed]';

const PRIVATE_TEXT_PATTERNS = [
  // URLs, which can hold search text, coordinates or tile positions.
  /\b[a-z][\w.+-]*:(\/\/|q=)\S+/gi,
  // Coordinates.
  /-?\d{1,3}\.\d{2,}/g,
  // Tokens and other long opaque values.
  /[\w+/=-]{32,}/g,
];

function scrubText(text: string | undefined): string | undefined {
  const { receipt } = useEntitlementStore.getState();
  const patterns = receipt ? [receipt, ...PRIVATE_TEXT_PATTERNS] : PRIVATE_TEXT_PATTERNS;
  return patterns.reduce((scrubbed, pattern) => scrubbed?.replaceAll(pattern, REPLACEMENT), text);
}

/** Returns `event` without coordinates, search text, receipts and tokens. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { breadcrumbs, extra, request, user, ...safeFields } = event;
  return {
    ...safeFields,
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({ ...exception, value: scrubText(exception.value) })),
    },
  };
}
