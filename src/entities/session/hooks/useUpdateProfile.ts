import {useMutation} from '@tanstack/react-query';
import {useApi, type Schemas} from '../../../shared/api';
import {useSession} from './useSession';

export function useUpdateProfile() {
  const api = useApi();
  const {updateUser} = useSession();
  return useMutation({
    mutationFn: (body: Schemas['UpdateProfileRequest']) =>
      api.patch('/me', {body}),
    onSuccess: user => updateUser(user),
  });
}
