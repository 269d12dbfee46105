import {MAILED_CODE, type Account} from '../accounts';
import {createFieldError} from '../errors';
import type {Store} from '../registry';
import type {Handlers} from '../types';

function startSession(store: Store, {user}: Account) {
  return {...store.sessions.issue(user.id), user, passwordRevoked: false};
}

function findByEmail(store: Store, email: string) {
  return store.accounts.find(({user}) => user.email === email);
}

function redeemCode(store: Store, entry: {email: string; code: string}) {
  const account = findByEmail(store, entry.email);
  if (!account || entry.code !== MAILED_CODE) {
    throw createFieldError('code', 'invalid_code');
  }
  return account;
}

export const authHandlers: Handlers<'auth'> = {
  'POST /auth/signup': ({store, body: {password, ...user}}) => {
    const account = store.addAccount({...user, emailConfirmed: false});
    account.password = password;
    return startSession(store, account);
  },
  'POST /auth/login': ({store, body}) => {
    const account = findByEmail(store, body.email);
    if (account?.password !== body.password) {
      throw createFieldError('password', 'invalid_credentials');
    }
    return startSession(store, account);
  },
  'POST /auth/magic-link': () => {},
  'POST /auth/magic-link/redeem': ({store, body}) =>
    startSession(store, redeemCode(store, body)),
  'POST /auth/password-reset': ({store, body}) => {
    const account = redeemCode(store, body);
    account.password = body.password;
    return startSession(store, account);
  },
  'POST /auth/refresh': ({store, body}) =>
    startSession(
      store,
      store.getAccount(store.sessions.redeem(body.refreshToken)),
    ),
  'POST /auth/logout': ({store, body}) => {
    store.sessions.redeem(body.refreshToken);
  },
};
