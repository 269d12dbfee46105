import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {pressButton} from '../../test/interactions';
import {renderUi} from '../../test/renderUi';
import {ApiContext, buildTeamKey, createApiClient} from '../shared/api';
import {CrashScreen} from './CrashScreen';

test('restarting keeps the cache when the device is online but requests fail', async () => {
  const queryKey = buildTeamKey('team-1', 'progress', 'home');
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {gcTime: Infinity},
      mutations: {gcTime: Infinity},
    },
  });
  queryClient.setQueryData(queryKey, 'downloaded quizzes');
  const api = createApiClient({
    baseUrl: '',
    adapter: () => Promise.reject(new AxiosError('', AxiosError.ERR_NETWORK)),
  });
  const resetErrorBoundary = jest.fn();
  await renderUi(
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>
        <CrashScreen
          error={new Error()}
          resetErrorBoundary={resetErrorBoundary}
        />
      </QueryClientProvider>
    </ApiContext>,
  );

  await pressButton('Start again');

  await waitFor(() => expect(resetErrorBoundary).toHaveBeenCalled());
  expect(queryClient.getQueryData(queryKey)).toBe('downloaded quizzes');
});
