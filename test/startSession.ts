import {SessionStore} from '../src/entities/session/model/SessionStore';
import {createFakeServices} from './fakes';
import {MemoryServer} from './memory-server';

/** Signs a user in to a `SessionStore` without rendering anything. */
export async function startSession() {
  const server = new MemoryServer();
  const services = createFakeServices();
  const createStore = () =>
    new SessionStore(services, {
      baseUrl: services.apiUrl,
      adapter: server.adapter,
    });
  const sessionStore = createStore();

  async function signInAs(email: string) {
    const {user} = server.store.addAccount({email});
    const tokens = server.store.sessions.issue(user.id);
    await sessionStore.signIn({...tokens, user, passwordRevoked: false});
    return {...sessionStore.getState()!, user};
  }

  const state = await signInAs('ana@example.com');
  return {...state, server, services, sessionStore, createStore, signInAs};
}
