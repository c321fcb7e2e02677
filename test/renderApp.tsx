import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import type { Schemas } from '@/api/client';
import { AppProviders } from '@/AppProviders';
import { CREDENTIALS_KEY } from '@/features/accounts/Authenticator';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { RouteTarget, TabRoutes } from '@/routes';
import type { Services } from '@/services/Services';
import { convertToLocal } from '@/utils/instants';
import { usePreferences } from '@/utils/preferences';

import { buildAccount } from './factories/accounts';
import { buildPatient } from './factories/patients';
import { FakeServer, type RouteHandler } from './FakeServer';
import { createFakeServices } from './fakeServices';

/** Tuesday, 09:41 in the account's time zone. */
export const CURRENT_TIME = Date.parse('2027-04-20T12:41:00Z');

type AppOptions = {
  /** A screen that opens above the tabs. */
  route?: RouteTarget;
  tab?: keyof TabRoutes;
  account?: Schemas['Account'];
  patients?: Schemas['Patient'][];
  sessions?: Schemas['Session'][];
  handlers?: Record<string, RouteHandler>;
  services?: Partial<Services>;
  isSignedIn?: boolean;
};

beforeEach(async () => {
  jest.useFakeTimers({ now: CURRENT_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.clear();
});

/** Renders the whole app, in English, with fake services and a fake server. */
export async function renderApp({
  route,
  tab = 'Agenda',
  account = buildAccount(),
  patients = [buildPatient()],
  sessions = [],
  handlers,
  services: serviceOverrides,
  isSignedIn = true,
}: AppOptions = {}) {
  const server = new FakeServer({
    'GET /account': account,
    'GET /holidays': [],
    'GET /patients': patients,
    'GET /sessions': ({ query }) =>
      sessions.filter(({ start }) => {
        const { date } = convertToLocal(start, account.time_zone);
        return date >= query.start_date && date <= query.end_date;
      }),
    'GET /sessions/upcoming': [],
    ...Object.fromEntries(sessions.map((session) => [`GET /sessions/${session.id}`, session])),
    ...handlers,
  });
  const services = createFakeServices({ network: server, ...serviceOverrides });
  if (isSignedIn) {
    await services.secureStorage.setItem(
      CREDENTIALS_KEY,
      JSON.stringify({ accountId: account.id, token: 'token' }),
    );
  }
  const tabsRoute = { name: 'Tabs', params: { screen: tab } };
  await render(
    <AppProviders services={services}>
      <NavigationContainer
        initialState={isSignedIn ? { routes: route ? [tabsRoute, route] : [tabsRoute] } : undefined}
      >
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>,
  );
  return { server, services };
}
