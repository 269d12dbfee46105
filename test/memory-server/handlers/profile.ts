import {MAILED_CODE} from '../accounts';
import {createFieldError, removeRecord} from '../errors';
import type {Handlers} from '../types';

export const profileHandlers: Handlers<'profile'> = {
  'GET /me': ({store, userId}) => store.getAccount(userId).user,
  'PATCH /me': ({store, userId, body}) =>
    Object.assign(store.getAccount(userId).user, body),
  'DELETE /me': ({store, userId}) =>
    removeRecord(store.accounts, ({user}) => user.id === userId),
  'PUT /me/password': ({store, userId, body}) => {
    const account = store.getAccount(userId);
    account.password = body.password;
    account.user.hasPassword = true;
  },
  'POST /me/email-confirmation': () => {},
  'POST /me/email-confirmation/redeem': ({store, userId, body}) => {
    if (body.code !== MAILED_CODE) {
      throw createFieldError('code', 'invalid_code');
    }
    return Object.assign(store.getAccount(userId).user, {emailConfirmed: true});
  },
};
