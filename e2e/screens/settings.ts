import type {Page} from '@playwright/test';
import type {AppRoute} from '../../test/appRoute';
import type {ScreenDefinition} from '../review/types';
import {withConfirmation} from '../review/withConfirmation';
import {
  createAccount,
  createTeam,
  getSampleMember,
  pressButton,
} from '../support';

/** Opens `route` as the sample admin and presses `buttonNames` in order. */
function showAsAdmin(route: AppRoute, ...buttonNames: (string | RegExp)[]) {
  async function pressButtons(page: Page) {
    for (const name of buttonNames) {
      await pressButton(page, name);
    }
  }
  return async () => ({
    account: await getSampleMember('admin'),
    route,
    interact: buttonNames.length > 0 ? pressButtons : undefined,
  });
}

const settings = {tab: 'Settings'} as const;
const invite = {name: 'Invite'} as const;
const members = {name: 'Members'} as const;
const profile = {name: 'Profile'} as const;
const staffMenu = /^Actions for Ana/;

export const screens: ScreenDefinition[] = [
  {
    name: 'settings',
    loadsData: false,
    filled: showAsAdmin(settings),
    empty: async () => ({account: await createTeam(), route: settings}),
  },
  {
    name: 'leave-team',
    filled: withConfirmation(showAsAdmin(settings), /^Leave team/),
  },
  {name: 'delete-team', filled: showAsAdmin(settings, 'Delete team')},
  {
    name: 'team-details',
    loadsData: false,
    filled: showAsAdmin({name: 'TeamDetails'}),
  },
  {name: 'invite', loadsData: false, filled: showAsAdmin(invite)},
  {
    name: 'regenerate-code',
    filled: withConfirmation(showAsAdmin(invite), 'Get a new code'),
  },
  {
    name: 'members',
    filled: showAsAdmin(members),
    empty: async () => ({account: await createTeam(), route: members}),
  },
  {name: 'member-menu', filled: showAsAdmin(members, staffMenu)},
  {
    name: 'remove-member',
    filled: showAsAdmin(members, staffMenu, 'Remove from team'),
  },
  {
    name: 'make-admin',
    filled: withConfirmation(showAsAdmin(members, staffMenu), /^Make admin/),
  },
  {
    name: 'profile',
    loadsData: false,
    filled: async () => ({
      account: await getSampleMember('staff'),
      route: {tab: 'Profile'},
    }),
    empty: async () => ({account: await createAccount(), route: profile}),
  },
  {name: 'change-name', filled: showAsAdmin(profile, 'Change name')},
  {name: 'change-password', filled: showAsAdmin(profile, 'Change password')},
  {name: 'language', filled: showAsAdmin(profile, /^Language/)},
  {
    name: 'confirm-email',
    filled: async () => ({
      account: await createAccount(),
      route: profile,
      interact: page => pressButton(page, /^Confirm your e-mail/),
    }),
  },
  {name: 'delete-account', filled: showAsAdmin(profile, 'Delete account')},
];
