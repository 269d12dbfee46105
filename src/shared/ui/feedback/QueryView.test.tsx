import {onlineManager} from '@tanstack/react-query';
import {screen, userEvent} from '@testing-library/react-native';
import {renderUi} from '../../../../test/renderUi';
import {Text} from '../primitives/Text';
import {QueryView} from './QueryView';

async function renderQuery(state: {data?: string; error?: unknown}) {
  const query = {
    data: state.data,
    error: state.error,
    isError: state.error !== undefined,
    isFetching: false,
    refetch: jest.fn(),
  };
  await renderUi(
    <QueryView query={query}>{data => <Text>{data}</Text>}</QueryView>,
  );
  return query;
}

beforeEach(() => onlineManager.setOnline(true));

test('shows a skeleton while there is no data', async () => {
  await renderQuery({});
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('refetches when Retry is pressed after an error', async () => {
  const query = await renderQuery({error: {code: 'timeout'}});
  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));
  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('keeps cached data under a banner when a refetch fails', async () => {
  await renderQuery({data: 'Cached', error: {code: 'timeout'}});
  expect(screen.getByText('Cached')).toBeOnTheScreen();
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

test('keeps cached data under a banner when offline', async () => {
  onlineManager.setOnline(false);
  await renderQuery({data: 'Cached'});
  expect(screen.getByText('Cached')).toBeOnTheScreen();
  expect(screen.getByText(/Showing saved data/)).toBeOnTheScreen();
});

test('shows the offline state when nothing is cached', async () => {
  onlineManager.setOnline(false);
  await renderQuery({});
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
