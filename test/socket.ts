import {act, waitFor} from '@testing-library/react-native';
import type {Schemas} from '../src/shared/api';
import type {TestApp} from './renderApp';

/** Waits for the app to create a socket that is not closed. */
export function findSocket({services}: TestApp) {
  return waitFor(() => {
    const socket = services.sockets.find(({isClosed}) => !isClosed);
    if (!socket) {
      throw new Error('The app has no open socket');
    }
    return socket;
  });
}

/** Delivers a server event, by default about the app's team. */
export async function sendSocketMessage(
  app: TestApp,
  message: Partial<Schemas['SocketMessage']>,
) {
  const socket = await findSocket(app);
  await act(async () =>
    socket.receive({teamId: app.team.id, resources: [], ...message}),
  );
}
