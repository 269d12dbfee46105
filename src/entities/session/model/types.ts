import type {ApiClient, Schemas} from '../../../shared/api';
import type {StringStorage} from '../../../shared/services';

export type User = Schemas['User'];

export type SignOutHandler = () => unknown;

export interface SessionState {
  user: User | null;
  /** Bound to one session, so a call never goes out with another user's token. */
  api: ApiClient;
  /** Storage that is cleared when the session ends. */
  cache: StringStorage;
  /** True when signing in removed the account's earlier password. */
  isPasswordRevoked?: boolean;
  /** True when the server, not the user, ended the last session. */
  hasExpired?: boolean;
}
