import {HttpError} from './errors';

declare function btoa(text: string): string;

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

/** Issues tokens and maps them back to user ids. */
export class SessionTokens {
  private readonly userIdByAccessToken = new Map<string, string>();
  private readonly userIdByRefreshToken = new Map<string, string>();
  private issuedCount = 0;

  issue(userId: string) {
    this.issuedCount += 1;
    const iat = Math.floor(Date.now() / 1000);
    const claims = {iat, exp: iat + ACCESS_TOKEN_LIFETIME_SECONDS};
    const accessToken = `${this.issuedCount}.${btoa(JSON.stringify(claims))}.`;
    const refreshToken = `refresh-${this.issuedCount}`;
    this.userIdByAccessToken.set(accessToken, userId);
    this.userIdByRefreshToken.set(refreshToken, userId);
    return {accessToken, refreshToken};
  }

  /** Spends `refreshToken` and returns its user id. */
  redeem(refreshToken: string): string {
    const userId = this.userIdByRefreshToken.get(refreshToken);
    this.userIdByRefreshToken.delete(refreshToken);
    return requireUserId(userId);
  }

  /** Returns the user id of a bearer header, or '' when there is no header. */
  authenticate(authorization: unknown): string {
    return typeof authorization === 'string'
      ? requireUserId(
          this.userIdByAccessToken.get(authorization.replace('Bearer ', '')),
        )
      : '';
  }

  expireAccessTokens() {
    this.userIdByAccessToken.clear();
  }

  revokeAll() {
    this.expireAccessTokens();
    this.userIdByRefreshToken.clear();
  }
}

function requireUserId(userId: string | undefined): string {
  if (!userId) {
    throw new HttpError(401, 'unauthenticated');
  }
  return userId;
}
