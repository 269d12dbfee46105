import {focusManager, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {
  invalidateTeamResources,
  useApi,
  type Schemas,
} from '../../../shared/api';
import {useIsOnline} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {openConnection} from '../model/openConnection';

/** Refetches what the server reports as changed, and passes pushes to `onPush`. */
export function useLiveUpdates(
  onPush: (teamId: string, push: Schemas['Push']) => unknown,
): void {
  const {apiUrl, createSocket} = useServices();
  const {getAccessToken} = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  const handleMessage = useEffectEvent(
    ({teamId, resources, push}: Schemas['SocketMessage']) => {
      void invalidateTeamResources(queryClient, teamId, ...resources);
      if (push) {
        onPush(teamId, push);
      }
    },
  );

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    const connect = () =>
      openConnection({
        apiUrl,
        createSocket,
        getAccessToken,
        // The server does not replay the events that a closed socket missed.
        onOpen: () => queryClient.invalidateQueries(),
        onMessage: message => handleMessage(message),
      });

    let closeConnection = connect();
    // A suspended app can lose its socket without receiving a close event.
    const unsubscribe = focusManager.subscribe(isFocused => {
      if (isFocused) {
        closeConnection();
        closeConnection = connect();
      }
    });
    return () => {
      unsubscribe();
      closeConnection();
    };
  }, [apiUrl, createSocket, getAccessToken, isOnline, queryClient]);
}
