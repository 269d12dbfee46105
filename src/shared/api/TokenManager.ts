import {Mutex} from 'async-mutex';
import {jwtDecode} from 'jwt-decode';
import {ApiError, hasStatus} from './ApiError';

/** An access token is replaced this long before it expires. */
const EXPIRY_MARGIN_MS = 30_000;

interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

interface Options {
  refreshToken: string;
  accessToken?: string;
  /** Exchanges `refreshToken` for a new pair and stores it durably. */
  rotateTokens(refreshToken: string): Promise<TokenPair>;
  /** Called once when the server refuses the session. */
  onUnauthorized(): void;
}

/** Uses the token's lifetime, so that a wrong device clock has no effect. */
function describeAccessToken(value: string) {
  const {exp = 0, iat = 0} = jwtDecode(value);
  return {value, renewAt: Date.now() + (exp - iat) * 1000 - EXPIRY_MARGIN_MS};
}

/** Holds the tokens of one session and runs one refresh at a time. */
export class TokenManager {
  private readonly refreshMutex = new Mutex();
  private latestRefresh?: Promise<string>;
  private accessToken?: {value: string; renewAt: number};
  private refreshToken: string;
  private isClosed = false;

  constructor(private readonly options: Options) {
    this.refreshToken = options.refreshToken;
    if (options.accessToken) {
      this.accessToken = describeAccessToken(options.accessToken);
    }
  }

  /** Concurrent callers share one refresh, and its failure too. */
  async getAccessToken(): Promise<string> {
    if (this.isClosed) {
      throw new ApiError('unauthenticated', 401);
    }
    if (this.accessToken && Date.now() < this.accessToken.renewAt) {
      return this.accessToken.value;
    }
    if (!this.latestRefresh || !this.refreshMutex.isLocked()) {
      this.latestRefresh = this.refreshMutex.runExclusive(() => this.refresh());
    }
    return this.latestRefresh;
  }

  /** Runs `call` with an access token. After a 401 it refreshes and retries once. */
  async authorize<Result>(
    call: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = await this.getAccessToken();
    try {
      return await call(accessToken);
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
    }
    if (this.accessToken?.value === accessToken) {
      this.accessToken = undefined;
    }
    return call(await this.getAccessToken()).catch(this.handleFailure);
  }

  /** Refuses further calls. */
  close(): void {
    this.isClosed = true;
  }

  /** Waits for a running refresh, which replaces the refresh token. */
  async getRefreshToken(): Promise<string> {
    await this.refreshMutex.waitForUnlock();
    return this.refreshToken;
  }

  private async refresh(): Promise<string> {
    const pair = await this.options
      .rotateTokens(this.refreshToken)
      .catch(this.handleFailure);
    this.refreshToken = pair.refreshToken;
    this.accessToken = describeAccessToken(pair.accessToken);
    return pair.accessToken;
  }

  private handleFailure = (error: unknown): never => {
    if (hasStatus(error, 401) && !this.isClosed) {
      this.isClosed = true;
      this.options.onUnauthorized();
    }
    throw error;
  };
}
