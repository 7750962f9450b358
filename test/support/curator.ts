import { fireEvent, screen } from 'expo-router/testing-library';
import type { CuratorCampground } from '@/lib/curator/campgrounds/states';
import { advanceTime, createTestApp } from './createTestApp';
import { press } from './press';
import type { CatalogContent } from '../fakes/createFakeCatalog';
import { addAuthRoutes, addCampgroundRoutes } from '../fakes/curatorRoutes';
import { addReportQueueRoutes } from '../fakes/reportQueueRoutes';

export const STORED_TOKEN = 'stored-token';

export const UNAUTHORIZED_FAULT = {
  rejection: { status: 401, code: 'sign_in_required', message: 'Sign in again to continue.' },
};

/** A test app with a stored token, and with the sign-in and campground routes. Arrange more, then call `launch`. */
export function createCuratorApp(initialCampgrounds: CuratorCampground[] = [], content: CatalogContent = {}) {
  const app = createTestApp(content);
  addAuthRoutes(app.api);
  addReportQueueRoutes(app.api);
  void app.services.tokenStorage.write(STORED_TOKEN);
  return { ...app, campgrounds: addCampgroundRoutes(app.api, app.catalog, initialCampgrounds) };
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Completes the sign-in screen, which must be showing. */
export async function signIn() {
  await fillField('Email', 'curator@example.com');
  await press('button', 'Send code');
  await fillField('6-digit code', '123456');
}
