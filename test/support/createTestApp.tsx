import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, StyleSheet } from 'react-native';
import { ServicesContext } from '@/lib/services/ServicesContext';
import { createFakeApi } from '../fakes/createFakeApi';
import { createFakeCatalog, type CatalogContent } from '../fakes/createFakeCatalog';
import { createFakeServices } from '../fakes/createFakeServices';
import { setConnected } from '../mocks/netInfo';
import { resetStores } from '../mocks/zustand';

/** Jest has no layout engine: a bar pinned to one edge gets a bar's height, and any other view the screen's. */
function layOutViews() {
  for (const view of screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout)) {
    const { top, bottom } = StyleSheet.flatten(view.props.style) ?? {};
    const isBar = (top === undefined) !== (bottom === undefined);
    view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: isBar ? 120 : 760 } } });
  }
}

/** Advances the fake clock, lets pending promises finish, and lays out new views. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(async () => layOutViews());
}

export async function setOnline(isOnline: boolean) {
  act(() => setConnected(isOnline));
  await advanceTime();
}

export async function returnToForeground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener('active')));
  await advanceTime();
}

/** The real screens on the in-memory API. Arrange `api`, `catalog` and `services`, then call `launch`. */
export function createTestApp(content: CatalogContent = {}) {
  const api = createFakeApi();
  const catalog = createFakeCatalog(api, content);
  const services = createFakeServices(api);

  async function launch(initialUrl = '/') {
    const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
    renderRouter('./app', { initialUrl, wrapper });
    await advanceTime();
    await advanceTime();
  }

  /** Ends the app and launches it again with only what it stored. */
  async function restart(initialUrl = '/') {
    screen.unmount();
    jest.mocked(AppState.addEventListener).mockClear();
    resetStores();
    await launch(initialUrl);
  }

  return { api, catalog, services, launch, restart };
}

export async function launchApp(content: CatalogContent = {}, initialUrl = '/') {
  const app = createTestApp(content);
  await app.launch(initialUrl);
  return app;
}
