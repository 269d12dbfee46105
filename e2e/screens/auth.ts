import type {Page} from '@playwright/test';
import type {ScreenDefinition} from '../review/types';
import {
  createAccount,
  createEmail,
  fillField,
  pressButton,
  readMailedCode,
} from '../support';

async function requestCode(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  await page.getByLabel('6-digit code').waitFor();
}

export const screens: ScreenDefinition[] = [
  {name: 'sign-in', filled: async () => ({})},
  {
    name: 'sign-in-refused',
    filled: async () => ({
      async interact(page) {
        await fillField(page, 'E-mail', createEmail());
        await fillField(page, 'Password', 'wrong password');
        await pressButton(page, 'Sign in');
        await page.getByRole('alert').waitFor();
      },
    }),
  },
  {
    name: 'sign-in-invited',
    filled: async () => ({interact: page => page.goto('/join/K7P2QX')}),
  },
  {name: 'sign-up', filled: async () => ({route: {name: 'SignUp'}})},
  {
    name: 'magic-link',
    empty: async () => ({route: {name: 'MagicLink'}}),
    filled: async () => ({
      route: {name: 'MagicLink', params: {email: createEmail()}},
      interact: page => requestCode(page, 'Send link'),
    }),
  },
  {
    name: 'reset-password',
    empty: async () => ({route: {name: 'ResetPassword'}}),
    filled: async () => ({
      route: {name: 'ResetPassword', params: {email: createEmail()}},
      interact: page => requestCode(page, 'Send code'),
    }),
  },
  {
    name: 'password-offer',
    async filled() {
      const {email} = (await createAccount()).user;
      return {
        route: {name: 'MagicLink', params: {email}},
        async interact(page) {
          await requestCode(page, 'Send link');
          const code = await readMailedCode(email, /sign-in code/);
          await fillField(page, '6-digit code', code);
          await pressButton(page, 'Sign in');
          await page.getByRole('dialog').waitFor();
        },
      };
    },
  },
];
