import type {Page} from '@playwright/test';
import type {Scenario, ScreenDefinition} from '../review/types';
import {addStaff, createTeam, fillField, pressButton} from '../support';
import {grantPro} from '../support/billing';
import {uploadDocument} from '../support/documents';

const CHAT_ROUTE = {tab: 'Assistant'} as const;
const GAPS_ROUTE = {tab: 'Assistant', params: {segment: 'gaps'}} as const;

const CHECKLIST =
  'Switch off the grill and hoods. Let oil cool, then drain and filter fryers 1 and 2 before mopping. Sign the walk-in log.';
const SHIFT_QUESTION = 'Can I swap a shift by text?';
const LONG_QUESTION =
  '¿Dónde puedo estacionar mi bicicleta cuando llueve y el estacionamiento de empleados está cerrado por mantenimiento?';

async function createProAdmin() {
  const admin = await createTeam();
  await grantPro(admin);
  return admin;
}

/** Returns a team with one document, whose staff member has asked `questions`. */
async function createConversation(questions: string[]) {
  const admin = await createProAdmin();
  await uploadDocument(admin, 'Closing checklist.txt', CHECKLIST);
  const staff = await addStaff(admin);
  for (const question of questions) {
    await staff.api.post('/teams/{teamId}/assistant/messages', {
      path: staff.path,
      body: {question},
    });
  }
  return {admin, staff};
}

async function createChat(questions: string[]): Promise<Scenario> {
  const {staff} = await createConversation(questions);
  return {account: staff, route: CHAT_ROUTE};
}

async function createGaps(interact?: Scenario['interact']): Promise<Scenario> {
  const {admin} = await createConversation([
    LONG_QUESTION,
    SHIFT_QUESTION,
    SHIFT_QUESTION,
  ]);
  return {account: admin, route: GAPS_ROUTE, interact};
}

function openResolutions(page: Page) {
  return pressButton(page, `Resolve: ${SHIFT_QUESTION}`);
}

export const screens: ScreenDefinition[] = [
  {
    name: 'chat',
    empty: () => createChat([]),
    filled: () => createChat(['When do we drain the fryers?', SHIFT_QUESTION]),
  },
  {
    name: 'chat-low-quota',
    filled: async () => ({
      ...(await createChat(Array(27).fill('When do we drain the fryers?'))),
      interact: page =>
        fillField(page, 'Ask about your restaurant', LONG_QUESTION),
    }),
  },
  {
    name: 'chat-no-documents',
    loadsData: false,
    filled: async () => ({account: await createProAdmin(), route: CHAT_ROUTE}),
  },
  {
    name: 'gaps',
    empty: async () => ({account: await createProAdmin(), route: GAPS_ROUTE}),
    filled: () => createGaps(),
  },
  {name: 'resolve-gap', filled: () => createGaps(openResolutions)},
  {
    name: 'link-document',
    filled: () =>
      createGaps(async page => {
        await openResolutions(page);
        await pressButton(page, /Link a document/);
      }),
  },
];
