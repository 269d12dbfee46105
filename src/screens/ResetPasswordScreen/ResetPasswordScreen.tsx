import {Screen, StackHeader} from '../../shared/ui';

export function ResetPasswordScreen() {
  return <Screen header={<StackHeader />} />;
}
