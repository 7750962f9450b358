import { screen } from 'expo-router/testing-library';
import type { Report } from '@/lib/curator/reports/useReports';
import { buildCuratorCampground } from '../factories/curatorCampground';
import { addReportQueueRoutes } from '../fakes/reportQueueRoutes';
import { addTrailRoutes } from '../fakes/trailRoutes';
import { createCuratorApp } from '../support/curator';
import { press } from '../support/press';

const campground = buildCuratorCampground();
const createdAt = '2026-06-15T12:00:00.000Z';
const gateReport: Report = {
  id: 'gate',
  campgroundId: campground.id,
  campgroundName: campground.name,
  review: null,
  reason: 'no_ride_access',
  message: 'The gate is locked.',
  createdAt,
  resolvedAt: null,
};
const spamReport: Report = {
  ...gateReport,
  id: 'spam',
  reason: 'spam',
  message: '',
  review: {
    id: 'review',
    campgroundId: campground.id,
    rating: 5,
    text: 'Buy tires',
    author: 'Al',
    isCurator: false,
    createdAt,
  },
};

async function openReports(reports: Report[]) {
  const app = createCuratorApp([campground]);
  addReportQueueRoutes(app.api, reports);
  addTrailRoutes(app.api, app.catalog);
  await app.launch('/curator');
  await press('radio', /^Reports/);
  return app;
}

it('counts the open reports in the console', async () => {
  await openReports([gateReport, spamReport]);

  expect(screen.getByRole('radio', { name: /^Reports.*2/ })).toBeOnTheScreen();
});

it('opens the campground of a report', async () => {
  await openReports([gateReport]);

  await press('button', /^Can’t ride out/);

  expect(screen).toHavePathname(`/curator/campground/${campground.id}`);
});

it('moves a resolved report out of the queue', async () => {
  await openReports([gateReport]);
  await press('button', /^Resolve:/);
  await screen.findByText('All clear');

  await press('radio', 'Resolved');

  expect(screen.getByText('“The gate is locked.”')).toBeOnTheScreen();
});

it('keeps a report open when resolving fails', async () => {
  const app = await openReports([gateReport]);
  app.api.setFault('post', '/curator/reports/{id}/resolve', { isUnreachable: true });

  await press('button', /^Resolve:/);

  expect(screen.getByText(/Can’t reach Rackless/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Resolve:/ })).toBeEnabled();
});

it('deletes a reported review after a confirmation', async () => {
  await openReports([spamReport]);
  await press('button', 'Delete review by Al');

  await press('button', 'Delete review');

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});
