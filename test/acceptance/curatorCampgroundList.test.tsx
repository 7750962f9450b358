import { screen } from 'expo-router/testing-library';
import { buildCuratorCampground } from '../factories/curatorCampground';
import { advanceTime } from '../support/createTestApp';
import { createCuratorApp, fillField } from '../support/curator';
import { press } from '../support/press';

const campgrounds = [
  buildCuratorCampground({ name: 'Aspen Camp' }),
  buildCuratorCampground({ name: 'Bluff Camp', state: 'published' }),
  buildCuratorCampground({ name: 'Cedar Camp', state: 'published' }),
];

const listRowNames = () => screen.queryAllByText(/ Camp$/).map((text) => text.props.children);

it('counts the campgrounds in each state', async () => {
  await createCuratorApp(campgrounds).launch('/curator');

  const labels = screen.getAllByRole('radio', { name: /^\w+ \d+$/ }).map((chip) => chip.props.accessibilityLabel);
  expect(labels).toEqual(['All 3', 'Draft 1', 'Verified 0', 'Published 2', 'Unpublished 0']);
});

it('filters by state', async () => {
  await createCuratorApp(campgrounds).launch('/curator');

  await press('radio', 'Published 2');

  expect(listRowNames()).toEqual(['Bluff Camp', 'Cedar Camp']);
});

it('searches by name', async () => {
  await createCuratorApp(campgrounds).launch('/curator');

  await fillField('Search by name or town', 'Cedar');
  await advanceTime(500);
  await advanceTime();

  expect(listRowNames()).toEqual(['Cedar Camp']);
});

it('loads the next page at the end of the list', async () => {
  const twoPages = Array.from({ length: 7 }, (_, index) => buildCuratorCampground({ name: `No. ${index + 1} Camp` }));

  await createCuratorApp(twoPages).launch('/curator');

  expect(await screen.findByText('No. 7 Camp')).toBeOnTheScreen();
});

it('says how to start an empty catalog', async () => {
  await createCuratorApp().launch('/curator');

  expect(screen.getByText('Start the catalog')).toBeOnTheScreen();
});

it('retries after a failed load', async () => {
  const app = createCuratorApp(campgrounds);
  app.api.setFault('get', '/curator/campgrounds', { isUnreachable: true });
  await app.launch('/curator');
  app.api.setFault('get', '/curator/campgrounds', {});

  await press('button', 'Try again');

  expect(listRowNames()).toHaveLength(3);
});

it('shows a saved change after returning from the editor', async () => {
  await createCuratorApp(campgrounds).launch('/curator');
  await press('button', /^Aspen Camp/);
  await fillField('Name', 'Alder Camp');
  await press('button', 'Save');

  await press('button', 'Back');

  expect(listRowNames()).toContain('Alder Camp');
});
