import {act, render, screen, waitFor} from '@testing-library/react-native';
import {App} from '../src/app';
import type {Schemas} from '../src/shared/api';
import {navigationRef} from '../src/shared/navigation';
import {toNavigateAction, type AppRoute} from './appRoute';
import {createFakeServices, type FakeServices} from './fakes';
import {buildTeam, MemoryServer} from './memory-server';
import {buildSessionEntries} from './sessionEntries';

export interface TestApp {
  server: MemoryServer;
  store: MemoryServer['store'];
  services: FakeServices;
  /** The server's records, so a change to them shows after the next fetch. */
  user: Schemas['User'];
  team: Schemas['Team'];
}

interface Options {
  /** `teamChoice` is signed in with no team selected. The default is `team`. */
  start?: 'signedOut' | 'teamChoice' | 'team';
  role?: Schemas['Team']['role'];
  plan?: Schemas['Team']['plan'];
  route?: AppRoute;
  /** Runs before the first render, to add records or to set up fakes. */
  arrange?(app: TestApp): unknown;
}

async function mountApp({server, services}: TestApp) {
  await render(<App services={services} httpAdapter={server.adapter} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Opens a screen directly, without tapping through the screens before it. */
export async function navigate(route: AppRoute) {
  await act(async () => navigationRef.dispatch(toNavigateAction(route)));
}

export function getCurrentRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

/** Renders the whole app with fake services against an in-memory server. */
export async function renderApp({
  start = 'team',
  role = 'admin',
  plan = 'free',
  route,
  arrange,
}: Options = {}): Promise<TestApp> {
  const server = new MemoryServer();
  const services = createFakeServices();
  const {store} = server;
  const {user, teams} = store.addAccount();
  const team = buildTeam({role, plan});
  teams.push(team);
  store.members.push({
    id: team.membershipId,
    displayName: user.displayName,
    role,
    joinedAt: '2027-01-04T15:00:00Z',
  });

  const app = {server, store, services, user, team};
  await arrange?.(app);
  if (start !== 'signedOut') {
    const {secure, keyValue} = buildSessionEntries(
      {...store.sessions.issue(user.id), user},
      start === 'team' ? team.id : undefined,
    );
    secure.forEach(entry => services.secureStorage.items.set(...entry));
    keyValue.forEach(entry => services.keyValueStorage.items.set(...entry));
  }
  await mountApp(app);
  if (route) {
    await navigate(route);
  }
  return app;
}

/** Simulates a cold start with the same storage and server. */
export async function restartApp(app: TestApp) {
  await screen.unmount();
  await mountApp(app);
}

/** Waits until the query cache, which is written once a second, holds `text`. */
export async function waitForCachedText(
  {services, user}: TestApp,
  text: string,
) {
  const key = `users/${user.id}/cache/queries`;
  await waitFor(() =>
    expect(services.keyValueStorage.items.get(key)).toContain(text),
  );
}

/** Cuts or restores the network, for both the device and the server. */
export async function setOnline(
  {server, services}: TestApp,
  isOnline: boolean,
) {
  server.isReachable = isOnline;
  await act(async () => services.network.setOnline(isOnline));
}
