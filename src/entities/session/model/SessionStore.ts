import {
  createApiClient,
  TokenManager,
  type ApiClient,
  type ApiConnection,
  type Schemas,
} from '../../../shared/api';
import {
  eraseCredentials,
  readCredentials,
  saveRefreshToken,
  saveUser,
  type Credentials,
  type Storages,
} from './credentials';
import type {SessionState, SignOutHandler, User} from './types';
import {buildUserStorageKey, removeByPrefix, SessionCache} from './userStorage';

const discardingStorage = {
  getItem: async () => null,
  setItem: async () => {},
  removeItem: async () => {},
};

interface OpenSession {
  userId: string;
  tokens: TokenManager;
  cache: SessionCache;
}

/** Starts, restores and ends the session. Its state is null until `restore` ends. */
export class SessionStore {
  private readonly anonymousApi: ApiClient;
  private readonly listeners = new Set<() => void>();
  private readonly signOutHandlers = new Set<SignOutHandler>();
  private state: SessionState | null = null;
  private session?: OpenSession;

  constructor(
    private readonly storages: Storages,
    private readonly connection: ApiConnection,
  ) {
    this.anonymousApi = createApiClient(connection);
  }

  getState = () => this.state;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  addSignOutHandler(handler: SignOutHandler) {
    this.signOutHandlers.add(handler);
    return () => {
      this.signOutHandlers.delete(handler);
    };
  }

  /** Reopens the stored session without a network call. */
  async restore() {
    // A keychain that was restored to another device cannot be decrypted.
    const stored = await readCredentials(this.storages).catch(() => null);
    if (stored) {
      this.open(stored);
    } else {
      this.showSignedOut();
    }
  }

  signIn = async (session: Schemas['Session']) => {
    await this.signOut();
    await saveRefreshToken(this.storages, session.refreshToken);
    await saveUser(this.storages, session.user);
    this.open(session);
  };

  /** Ends the session on the device without waiting for the network. */
  signOut = async () => {
    const tokens = this.session?.tokens;
    await this.close();
    if (tokens) {
      // After a failure the token, already erased here, expires on the server.
      this.revokeTokens(tokens).catch(() => {});
    }
  };

  deleteAccount = async () => {
    const {session, state, storages} = this;
    if (session && state) {
      await state.api.delete('/me');
      session.tokens.close();
      await this.close();
      const prefix = buildUserStorageKey(session.userId, '');
      await removeByPrefix(storages.keyValueStorage, prefix);
    }
  };

  updateUser = async (user: User) => {
    if (this.state && this.session?.userId === user.id) {
      this.setState({...this.state, user});
      await saveUser(this.storages, user);
    }
  };

  private open(session: Partial<Schemas['Session']> & Credentials) {
    const {user, passwordRevoked} = session;
    const cache = new SessionCache(this.storages.keyValueStorage, user.id);
    const tokens: TokenManager = new TokenManager({
      accessToken: session.accessToken,
      refreshToken: session.refreshToken,
      rotateTokens: refreshToken => this.rotateTokens(tokens, refreshToken),
      onUnauthorized: () => this.close({hasExpired: true}),
    });
    const api = createApiClient(this.connection, tokens);
    this.session = {userId: user.id, tokens, cache};
    this.setState({user, api, cache, isPasswordRevoked: passwordRevoked});
  }

  private async close({hasExpired = false} = {}) {
    const {session, storages} = this;
    if (!session) {
      return;
    }
    this.session = undefined;
    await Promise.allSettled(
      [...this.signOutHandlers].map(async handler => handler()),
    );
    session.tokens.close();
    await Promise.all([
      eraseCredentials(storages),
      session.cache.destroy(),
    ]).finally(() => this.showSignedOut(hasExpired));
  }

  private async revokeTokens(tokens: TokenManager) {
    const refreshToken = await tokens.getRefreshToken();
    await this.anonymousApi.post('/auth/logout', {body: {refreshToken}});
  }

  private async rotateTokens(tokens: TokenManager, refreshToken: string) {
    const session = await this.anonymousApi.post('/auth/refresh', {
      body: {refreshToken},
    });
    // The response can arrive after sign-out, or after the next user's sign-in.
    if (this.session?.tokens === tokens) {
      await saveRefreshToken(this.storages, session.refreshToken);
      await this.updateUser(session.user);
    }
    return session;
  }

  private showSignedOut(hasExpired = false) {
    this.setState({
      user: null,
      api: this.anonymousApi,
      cache: discardingStorage,
      hasExpired,
    });
  }

  private setState(state: SessionState) {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
