import {useMutation} from '@tanstack/react-query';
import {useApi, type Schemas} from '../../../shared/api';
import {useSession} from './useSession';

export function useUpdateProfile() {
  const api = useApi();
  const {updateUser} = useSession();
  return useMutation({
    // Updates are sent one at a time, so that the last change wins.
    scope: {id: 'profile'},
    mutationFn: (body: Schemas['UpdateProfileRequest']) =>
      api.patch('/me', {body}),
    onSuccess: user => updateUser(user),
  });
}
