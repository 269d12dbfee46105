import type {ScreenDefinition} from '../review/types';
import {addStaff, createTeam, joinTeam} from '../support';
import {grantPro} from '../support/billing';
import {createActiveQuiz} from '../support/content';
import {setNotificationPermission} from '../support/notifications';

const route = {name: 'Notifications'} as const;

export const screens: ScreenDefinition[] = [
  {
    name: 'list',
    empty: async () => ({account: await createTeam(), route}),
    async filled() {
      const admin = await createTeam();
      await grantPro(admin);
      const cook = await addStaff(admin, 'Guadalupe Hernández-Villaseñor');
      await cook.api.post('/teams/{teamId}/assistant/messages', {
        path: cook.path,
        body: {question: 'Can I swap a shift by text?'},
      });
      const otherAdmin = await createTeam('La Cocina de la Abuela Guadalupe');
      await joinTeam(otherAdmin, admin);
      await createActiveQuiz(otherAdmin);
      return {account: admin, route};
    },
  },
  {
    name: 'permission-denied',
    async filled() {
      const admin = await createTeam();
      const account = await addStaff(admin);
      await createActiveQuiz(admin);
      return {
        account,
        async interact(page) {
          await setNotificationPermission(page, 'denied');
          await page.reload();
          await page.getByText('New quizzes at Harbor Grill').waitFor();
        },
      };
    },
  },
];
