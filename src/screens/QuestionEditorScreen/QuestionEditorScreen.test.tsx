import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {createFieldError} from '../../../test/memory-server';
import {
  buildQuestion,
  buildTopic,
} from '../../../test/memory-server/contentRecords';
import {buildGap} from '../../../test/memory-server/handlers/gaps';
import {
  getCurrentRouteName,
  renderApp,
  setOnline,
} from '../../../test/renderApp';
import type {Question} from '../../entities/question';

const CREATE_ROUTE = 'POST /teams/{teamId}/questions';
const UPDATE_ROUTE = 'PUT /teams/{teamId}/questions/{questionId}';
const CONFIRMATION = {name: /The translation matches the original/};

function renderNewQuestion() {
  return renderApp({
    route: {name: 'QuestionEditor'},
    arrange: ({store}) => store.topics.push(buildTopic({name: 'Allergens'})),
  });
}

async function renderSavedQuestion(
  values: Partial<Question> = {},
  plan: 'free' | 'pro' = 'free',
) {
  const question = buildQuestion(values);
  const app = await renderApp({
    plan,
    route: {name: 'QuestionEditor', params: {questionId: question.id}},
    arrange: ({store}) => store.questions.push(question),
  });
  await screen.findByLabelText('Statement');
  return {...app, question};
}

async function fillQuestion() {
  await fillField('Statement', 'Corn is a major allergen.');
  await fireEvent.press(screen.getByRole('radio', {name: 'False'}));
  await fireEvent.press(
    await screen.findByRole('checkbox', {name: 'Allergens'}),
  );
}

async function saveQuestion(buttonName = 'Save') {
  await pressButton(buttonName);
  await screen.findByText('Question saved');
}

describe('a new question', () => {
  it('is saved with the suggested topic', async () => {
    const {store} = await renderNewQuestion();
    await fillQuestion();
    await saveQuestion();
    expect(store.questions).toMatchObject([
      {
        statement: 'Corn is a major allergen.',
        answer: false,
        topicName: 'Allergens',
      },
    ]);
  });

  it('needs an explicit answer', async () => {
    const {server} = await renderNewQuestion();
    await fillField('Statement', 'Corn is a major allergen.');
    await fillField('Topic', 'Allergens');
    await pressButton('Save');
    expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
    expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  it('keeps only the topic after "Save and add another"', async () => {
    await renderNewQuestion();
    await fillQuestion();
    await saveQuestion('Save and add another');
    expect(screen.getByLabelText('Statement')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', {name: 'False'})).not.toBeChecked();
    expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Allergens');
  });

  it('shows a duplicate statement beside its field', async () => {
    const {server} = await renderNewQuestion();
    server.fail(
      CREATE_ROUTE,
      createFieldError('statement', 'duplicate_statement'),
    );
    await fillQuestion();
    await pressButton('Save');
    expect(
      await screen.findByText(/You already have this question/),
    ).toBeOnTheScreen();
  });

  it('keeps the text when saving fails offline', async () => {
    const app = await renderNewQuestion();
    await fillQuestion();
    await setOnline(app, false);
    await pressButton('Save');
    expect(await screen.findByText(/Can't reach Truebite/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Statement')).toHaveDisplayValue(
      'Corn is a major allergen.',
    );
  });

  it('asks before discarding typed text', async () => {
    await renderNewQuestion();
    await fillField('Statement', 'Corn');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(getCurrentRouteName()).toBe('QuestionEditor');
  });

  it('resolves the gap that it was written for', async () => {
    const gap = buildGap();
    const {server} = await renderApp({
      plan: 'pro',
      route: {name: 'QuestionEditor', params: {gapId: gap.id}},
      arrange: ({store}) => {
        store.gaps.push(gap);
        store.topics.push(buildTopic({name: 'Allergens'}));
      },
    });
    await fillQuestion();
    await saveQuestion();
    expect(
      server.getRequests('POST /teams/{teamId}/gaps/{gapId}/resolve'),
    ).toMatchObject([{path: {gapId: gap.id}}]);
  });
});

describe('a saved question', () => {
  it('sends the request to relearn', async () => {
    const {server} = await renderSavedQuestion();
    await fireEvent.press(screen.getByRole('checkbox', {name: /relearn/}));
    await saveQuestion();
    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([
      {body: {relearn: true}},
    ]);
  });

  it('explains that a flipped answer is relearned', async () => {
    await renderSavedQuestion({answer: false});
    await fireEvent.press(screen.getByRole('radio', {name: 'True'}));
    expect(screen.getByText(/You changed the answer/)).toBeOnTheScreen();
  });

  it('approves a draft', async () => {
    const {question} = await renderSavedQuestion({status: 'draft'});
    await saveQuestion('Save and approve');
    expect(question.status).toBe('approved');
  });

  it.each([
    ['approved', 'Retire question', 'Retire', 'retired'],
    ['draft', 'Discard draft', 'Discard', 'discarded'],
  ] as const)(
    'removes a question that is %s after confirmation',
    async (status, label, confirmLabel, expected) => {
      const {question} = await renderSavedQuestion({status});
      await pressButton(label);
      await pressButton(confirmLabel);
      await waitFor(() => expect(question.status).toBe(expected));
    },
  );

  it('restores a retired question', async () => {
    await renderSavedQuestion({status: 'retired'});
    await pressButton('Restore');
    expect(
      await screen.findByRole('button', {name: 'Retire question'}),
    ).toBeOnTheScreen();
  });

  it('shows the source that needs review', async () => {
    await renderSavedQuestion({
      needsReview: true,
      source: {documentName: 'Closing.pdf', page: 2, excerpt: 'Let oil cool.'},
    });
    expect(screen.getByText('Closing.pdf · page 2')).toBeOnTheScreen();
    expect(screen.getByText(/was replaced or deleted/)).toBeOnTheScreen();
  });
});

describe('a translation', () => {
  const translated = {
    translatedStatement: 'El aceite se drena caliente.',
    translationStatus: 'confirmed',
  } as const;

  it('loses its confirmation when the original is edited', async () => {
    await renderSavedQuestion(translated);
    await fillField('Statement', 'Oil is drained cold.');
    expect(screen.getByRole('checkbox', CONFIRMATION)).not.toBeChecked();
  });

  it('keeps its confirmation when the topic is edited', async () => {
    await renderSavedQuestion(translated);
    await fillField('Topic', 'Fryers');
    expect(
      screen.getByText('Staff who use Spanish see this translation.'),
    ).toBeOnTheScreen();
  });

  it('is unticked by an edit that follows the tick', async () => {
    await renderSavedQuestion({
      ...translated,
      translationStatus: 'unconfirmed',
    });
    await fireEvent.press(screen.getByRole('checkbox', CONFIRMATION));
    await fillField('Statement', 'Oil is drained cold.');
    expect(screen.getByRole('checkbox', CONFIRMATION)).not.toBeChecked();
  });

  it('is drafted unconfirmed on Pro', async () => {
    const {question} = await renderSavedQuestion(translated, 'pro');
    await pressButton(/Draft it for me/);
    await screen.findByDisplayValue(`[es] ${question.statement}`);
    expect(screen.getByRole('checkbox', CONFIRMATION)).not.toBeChecked();
  });

  it('offers Pro instead of a draft on the free plan', async () => {
    await renderSavedQuestion(translated);
    await pressButton(/Draft it for me/);
    expect(
      await screen.findByRole('button', {name: 'Not now'}),
    ).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const {question} = await renderSavedQuestion(translated);
    await pressButton('Remove translation');
    await saveQuestion();
    expect(question.translatedStatement).toBe('');
  });
});
