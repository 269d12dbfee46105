import Config from 'react-native-config';

/** Returns the build's `API_URL` setting, or `undefined` when it is empty. */
export function readApiUrl(): string | undefined {
  return Config.API_URL?.replace(/\/+$/, '') || undefined;
}

export function readReleaseApiUrl(): string {
  const apiUrl = readApiUrl();
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `API_URL in .env.release must start with https://, got ${apiUrl}`,
    );
  }
  return apiUrl;
}
