import {useApi, type Schemas} from '../../../shared/api';
import {useCurrentUser, useSession} from './useSession';

export function useSetPassword() {
  const api = useApi();
  const user = useCurrentUser();
  const {updateUser} = useSession();

  return async function setPassword(body: Schemas['SetPasswordRequest']) {
    await api.put('/me/password', {body});
    await updateUser({...user, hasPassword: true});
  };
}
