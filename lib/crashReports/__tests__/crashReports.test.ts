import { init } from '@sentry/react-native';
import { useEntitlementStore } from '@/lib/entitlements/entitlementStore';
import { startCrashReports } from '../crashReports';
import { scrubEvent } from '../scrubEvent';

const DSN = 'https://key@sentry.example.com/1';

const scrubMessage = (value: string) => scrubEvent({ exception: { values: [{ value }] } }).exception.values[0].value;

function getOptions() {
  startCrashReports(DSN);
  return jest.mocked(init).mock.calls[0][0];
}

it('stays off without a DSN', () => {
  startCrashReports(undefined);

  expect(init).not.toHaveBeenCalled();
});

it('drops an event that cannot be sent instead of sending it again later', async () => {
  const fetchEnvelope = jest.fn().mockRejectedValueOnce(new TypeError('Network request failed'));
  fetchEnvelope.mockResolvedValue(new Response());
  const transport = getOptions().transport({ url: DSN, recordDroppedEvent: jest.fn() }, fetchEnvelope);
  const sendEvent = (message) => transport.send([{}, [[{ type: 'event' }, { message }]]]);

  await sendEvent('first').catch(() => undefined);
  await sendEvent('second');
  await transport.flush(100);

  expect(fetchEnvelope).toHaveBeenCalledTimes(2);
});

it('sends no breadcrumb, request or extra data', () => {
  const url = 'https://api.example.com/search?q=lanesboro';

  const event = getOptions().beforeSend({ breadcrumbs: [{ data: { url } }], request: { url }, extra: { url } }, {});

  expect(JSON.stringify(event)).not.toContain('lanesboro');
});

it.each([
  ['search text', 'GET https://api.example.com/search?q=lake failed', 'GET [removed] failed'],
  ['a directions link', 'Cannot open google.navigation:q=43.8,-90.6', 'Cannot open [removed]'],
  ['coordinates', 'Invalid position 43.7167, -91.9771', 'Invalid position [removed], [removed]'],
  ['a token', `Bad header Bearer ${'aB3_'.repeat(11)}`, 'Bad header Bearer [removed]'],
])('removes %s from an error message', (_, message, expected) => {
  expect(scrubMessage(message)).toBe(expected);
});

it('removes the receipt from an error message', () => {
  useEntitlementStore.setState({ receipt: 'a:short:receipt' });

  expect(scrubMessage('Rejected a:short:receipt')).toBe('Rejected [removed]');
});
