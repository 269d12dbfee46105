import {getDestination, HOME} from './destination';

const event = {teamId: 'team', eventKey: 'key', targetId: 'target'};

it.each([
  ['quiz_due', 'staff', HOME],
  ['reminder', 'staff', HOME],
  ['winner', 'staff', {name: 'CycleStandings', params: {cycleId: 'target'}}],
  [
    'gap_resolved',
    'staff',
    {name: 'Tabs', params: {screen: 'Assistant', params: {segment: 'chat'}}},
  ],
  [
    'gap_reported',
    'admin',
    {name: 'Tabs', params: {screen: 'Assistant', params: {segment: 'gaps'}}},
  ],
  ['member_joined', 'admin', {name: 'Members'}],
  ['question_reported', 'admin', {name: 'QuestionReports'}],
  [
    'document_failed',
    'admin',
    {name: 'Document', params: {documentId: 'target'}},
  ],
] as const)('opens the screen of %s for %s', (kind, role, expected) => {
  expect(getDestination({...event, kind}, role)).toEqual(expected);
});

it('opens Home for an admin who has since become staff', () => {
  expect(getDestination({...event, kind: 'member_joined'}, 'staff')).toBe(HOME);
});
