import { ExpoRoot } from 'expo-router';
import { ServicesContext } from '@/lib/services/ServicesContext';
import type { Services } from '@/lib/services/types';

const routes = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
