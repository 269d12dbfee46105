import {EmailCodeFlow, ResetPasswordForm} from '../../features/authenticate';
import type {StackScreenProps} from '../../shared/navigation';
import {Screen, StackHeader} from '../../shared/ui';

export function ResetPasswordScreen({
  route,
}: StackScreenProps<'ResetPassword'>) {
  return (
    <Screen header={<StackHeader />}>
      <EmailCodeFlow
        purpose="reset_password"
        initialEmail={route.params?.email}
        renderCodeForm={email => <ResetPasswordForm email={email} />}
      />
    </Screen>
  );
}
