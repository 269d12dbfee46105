import {useTranslation} from 'react-i18next';
import {
  useCurrentUser,
  useUpdateProfile,
  type User,
} from '../../../entities/session';
import {useTeams, type Team} from '../../../entities/team';
import {ListGroup, SwitchRow, useSnackbar} from '../../../shared/ui';

type ToggleName = keyof User['notifications'];

/** Each toggle with the roles that receive its notifications. */
const TOGGLES: {name: ToggleName; roles: Team['role'][]}[] = [
  {name: 'quizDue', roles: ['staff']},
  {name: 'reminder', roles: ['staff']},
  {name: 'winner', roles: ['staff', 'admin']},
  {name: 'gap', roles: ['staff', 'admin']},
  {name: 'teamActivity', roles: ['admin']},
];

/** Shows the toggles of the user's roles in all teams, or every toggle without a team. */
export function NotificationToggles() {
  const {t} = useTranslation('profile');
  const user = useCurrentUser();
  const {data: teams = []} = useTeams();
  const {showError} = useSnackbar();
  const update = useUpdateProfile();
  const pendingValues = update.isPending
    ? update.variables.notifications
    : undefined;
  const values = pendingValues ?? user.notifications;
  const toggles = TOGGLES.filter(
    ({roles}) =>
      teams.length === 0 || teams.some(({role}) => roles.includes(role)),
  );

  function setToggle(name: ToggleName, isEnabled: boolean) {
    update
      .mutateAsync({notifications: {...values, [name]: isEnabled}})
      .catch(showError);
  }

  return (
    <ListGroup>
      {toggles.map(({name}) => (
        <SwitchRow
          key={name}
          title={t(`notifications.${name}.title`)}
          subtitle={t(`notifications.${name}.hint`)}
          value={values[name]}
          onChange={isEnabled => setToggle(name, isEnabled)}
        />
      ))}
    </ListGroup>
  );
}
