import {getStateFromPath} from '@react-navigation/native';

export type AppLink =
  | {type: 'invite'; code: string}
  | {type: 'signIn'; email: string; code: string};

/** The app's own scheme, or a web origin. */
const LINK_PREFIX = /^(truebite:\/\/|https?:\/\/[^/]+\/)/;

const LINK_PATHS = {screens: {invite: 'join/:code', signIn: 'sign-in'}};

/** Parses `truebite://join/CODE` and `truebite://sign-in?email=&code=`. */
export function parseLink(url: string): AppLink | null {
  const route = getStateFromPath(url.replace(LINK_PREFIX, ''), LINK_PATHS)
    ?.routes[0];
  const {code, email}: {code?: unknown; email?: unknown} = route?.params ?? {};
  if (typeof code !== 'string') {
    return null;
  }
  if (route?.name === 'invite') {
    return {type: 'invite', code};
  }
  return typeof email === 'string' ? {type: 'signIn', email, code} : null;
}
