import {EmailCodeFlow, RedeemCodeForm} from '../../features/authenticate';
import type {StackScreenProps} from '../../shared/navigation';
import {Screen, StackHeader} from '../../shared/ui';

export function MagicLinkScreen({route}: StackScreenProps<'MagicLink'>) {
  const {email: linkEmail, code} = route.params ?? {};
  return (
    <Screen header={<StackHeader />}>
      <EmailCodeFlow
        // A link that arrives while the screen is open restarts the flow.
        key={code}
        purpose="sign_in"
        initialEmail={linkEmail}
        isCodeSent={code !== undefined}
        renderCodeForm={email => (
          <RedeemCodeForm
            email={email}
            linkCode={email === linkEmail ? code : undefined}
          />
        )}
      />
    </Screen>
  );
}
