import {CommonActions} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTeams, useTeamSelection} from '../../../entities/team';
import {navigationRef} from '../../../shared/navigation';
import {useServices} from '../../../shared/services';
import {useMarkRead, useNotifications} from '../hooks/useNotifications';
import {OpenNotificationContext} from '../hooks/useOpenNotification';
import {getDestination, HOME, type Destination} from '../model/destination';
import {getEventId, type NotificationEvent} from '../model/events';

function navigateTo(destination: Destination) {
  if (destination.name === 'Tabs') {
    navigationRef.reset({routes: [destination]});
  } else if (navigationRef.getRootState()?.routes[0].name === 'Tabs') {
    navigationRef.dispatch(
      CommonActions.navigate(destination.name, destination.params),
    );
  } else {
    navigationRef.reset({routes: [HOME, destination]});
  }
}

/**
 * Opens tapped notifications. It sits above the screens, because switching to
 * the notification's team unmounts them.
 */
export function NotificationRouter({children}: {children: ReactNode}) {
  const {notifications} = useServices();
  const {data: teams} = useTeams();
  const {activeTeam, selectTeam} = useTeamSelection();
  const {refetch: fetchNotifications} = useNotifications();
  const markRead = useMarkRead();
  const [pendingEvent, setPendingEvent] = useState<NotificationEvent>();

  useEffect(
    () =>
      // A tap returns the `data` that `toLocalNotification` built.
      notifications.subscribeToTaps(data =>
        setPendingEvent(data as NotificationEvent),
      ),
    [notifications],
  );

  // A push carries no notification ID, so the list is searched for its event.
  const markEventRead = useEffectEvent(async (event: NotificationEvent) => {
    const {data: items} = await fetchNotifications();
    const item = items?.find(each => getEventId(each) === getEventId(event));
    if (item && !item.read) {
      markRead.mutate([item.id]);
    }
  });

  useEffect(() => {
    if (!pendingEvent || !teams) {
      return;
    }
    const team = teams.find(({id}) => id === pendingEvent.teamId);
    if (team && team.id !== activeTeam?.id) {
      // The effect runs again once the team's routes exist.
      selectTeam(team.id);
      return;
    }
    setPendingEvent(undefined);
    if (team) {
      navigateTo(getDestination(pendingEvent, team.role));
      void markEventRead(pendingEvent);
    }
  }, [pendingEvent, teams, activeTeam, selectTeam]);

  return (
    <OpenNotificationContext value={setPendingEvent}>
      {children}
    </OpenNotificationContext>
  );
}
