import {expect} from '@playwright/test';
import axios from 'axios';
import {API_URL} from './settings';

/** Calls the `/dev` routes, which the OpenAPI file does not describe. */
export const devServer = axios.create({baseURL: `${API_URL}/dev`});

/** Sets the server's clock and runs its scheduled jobs. Tag the test `@clock`. */
export async function setServerTime(now: Date | string) {
  await devServer.put('/clock', {now});
}

/** Waits for a mail to `address` whose subject matches, and returns its code. */
export async function readMailedCode(address: string, subject: RegExp) {
  let code = '';
  await expect(async () => {
    const {data} = await devServer.get<{subject: string}[]>('/mail', {
      params: {to: address},
    });
    const mail = data.findLast(message => subject.test(message.subject));
    code = mail?.subject.match(/\d{6}/)?.[0] ?? '';
    expect(code).not.toBe('');
  }).toPass({timeout: 20_000});
  return code;
}
