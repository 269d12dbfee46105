import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

/** The server listens on `E2E_PORT`, and the preview on the next port. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** A database of its own for each port, on the server of `DATABASE_URL`. */
export const DATABASE_URL = Object.assign(
  new URL(
    process.env.DATABASE_URL ??
      'postgres://postgres@127.0.0.1:5432/?sslmode=disable',
  ),
  {pathname: `truebite_e2e_${API_PORT}`},
).href;

/** Returns `CHROMIUM_PATH`, a Chromium on PATH, or undefined for Playwright's own. */
export function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        join(directory, name),
      ),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
