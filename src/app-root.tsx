import { ExpoRoot } from 'expo-router';

import { AppProviders } from './screens/root/app-providers';
import type { Services } from './services/services';

const routes = require.context('./app');

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
