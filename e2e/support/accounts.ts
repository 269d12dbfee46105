import {randomUUID} from 'node:crypto';
import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/testLogins';
import {createApiClient, type ApiClient} from '../../src/shared/api/client';
import type {Schemas} from '../../src/shared/api/operations';
import {TokenManager} from '../../src/shared/api/TokenManager';
import {API_URL} from './settings';

export interface Account {
  user: Schemas['User'];
  password: string;
  /** The app's own typed client, signed in as this user. */
  api: ApiClient;
}

export interface Member extends Account {
  team: Schemas['Team'];
  /** The path parameters of this team's routes. */
  path: {teamId: string};
}

const connection = {baseUrl: API_URL};
const anonymousApi = createApiClient(connection);

function toAccount(session: Schemas['Session']): Account {
  const tokens = new TokenManager({
    ...session,
    rotateTokens: refreshToken =>
      anonymousApi.post('/auth/refresh', {body: {refreshToken}}),
    onUnauthorized: () => {},
  });
  return {
    user: session.user,
    password: TEST_PASSWORD,
    api: createApiClient(connection, tokens),
  };
}

function toMember(account: Account, team: Schemas['Team']): Member {
  return {...account, team, path: {teamId: team.id}};
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function createSession(email: string, password: string) {
  return anonymousApi.post('/auth/login', {body: {email, password}});
}

export async function createAccount(displayName = 'Ana Ruiz') {
  const body = {displayName, email: createEmail(), password: TEST_PASSWORD};
  return toAccount(await anonymousApi.post('/auth/signup', {body}));
}

/** Creates a team and returns its admin, who is a new user unless `account` is given. */
export async function createTeam(name = 'Harbor Grill', account?: Account) {
  const admin = account ?? (await createAccount('Maya Ortiz'));
  const team = await admin.api.post('/teams', {
    body: {name, restaurantType: 'casual', timezone: 'America/New_York'},
  });
  return toMember(admin, team);
}

export async function joinTeam(admin: Member, account: Account) {
  const body = {code: admin.team.inviteCode ?? ''};
  return toMember(account, await account.api.post('/teams/join', {body}));
}

/** Adds a new user to the team of `admin`. */
export async function addStaff(admin: Member, displayName?: string) {
  return joinTeam(admin, await createAccount(displayName));
}

/** Returns a member of the sample restaurant. Tests share it, so they only read it. */
export async function getSampleMember(role: keyof typeof TEST_LOGINS) {
  const account = toAccount(
    await createSession(TEST_LOGINS[role], TEST_PASSWORD),
  );
  const {items} = await account.api.get('/teams');
  return toMember(account, items[0]);
}
