import {Screen, StackHeader} from '../../shared/ui';

export function SignInScreen() {
  return <Screen header={<StackHeader />} />;
}
