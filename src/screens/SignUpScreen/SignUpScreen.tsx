import {Screen, StackHeader} from '../../shared/ui';

export function SignUpScreen() {
  return <Screen header={<StackHeader />} />;
}
