import type { PlanKind } from '@/lib/entitlements/types';
import { createTestApp, returnToForeground } from './createTestApp';
import type { CatalogContent } from '../fakes/createFakeCatalog';

/** Like `createTestApp`, with a store account that owns `kind`. Arrange the app, then call `launch`. */
export async function createPremiumApp(content: CatalogContent = {}, kind: PlanKind = 'yearly') {
  const app = createTestApp(content);
  await app.services.entitlements.grant(kind);
  return app;
}

export async function launchPremiumApp(content: CatalogContent = {}, initialUrl = '/') {
  const app = await createPremiumApp(content);
  await app.launch(initialUrl);
  return app;
}

/** Ends the yearly plan, and lets a foreground check confirm it. */
export async function expirePremium(app: ReturnType<typeof createTestApp>) {
  app.services.entitlements.setOutcome('expire');
  await returnToForeground();
}

/** Moves the fake clock without running timers, as time passes for a suspended app. */
export function skipDays(dayCount: number) {
  jest.setSystemTime(Date.now() + dayCount * 24 * 60 * 60 * 1000);
}
