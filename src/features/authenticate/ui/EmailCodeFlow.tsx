import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Column, FormIntro, useSnackbar} from '../../../shared/ui';
import {useRequestCode, type CodePurpose} from '../hooks/useRequestCode';
import {RequestCodeForm} from './RequestCodeForm';

const PURPOSE_ICONS = {
  sign_in: 'email-fast-outline',
  reset_password: 'lock-reset',
} as const;

interface Props {
  purpose: CodePurpose;
  initialEmail?: string;
  /** Starts at the second step, for a user who already has the mail. */
  isCodeSent?: boolean;
  renderCodeForm(email: string): ReactNode;
}

/** Asks for an e-mail address, mails a code to it, then shows the form for that code. */
export function EmailCodeFlow({
  purpose,
  initialEmail = '',
  isCodeSent = false,
  renderCodeForm,
}: Props) {
  const {t} = useTranslation('auth');
  const {showMessage, showError} = useSnackbar();
  const requestCode = useRequestCode(purpose);
  const [{email, isSent}, setStep] = useState({
    email: initialEmail,
    isSent: isCodeSent,
  });

  if (!isSent) {
    return (
      <>
        <FormIntro
          icon={PURPOSE_ICONS[purpose]}
          title={t(`${purpose}.title`)}
          message={t(`${purpose}.message`)}
        />
        <RequestCodeForm
          purpose={purpose}
          initialEmail={email}
          onSent={sentTo => setStep({email: sentTo, isSent: true})}
        />
      </>
    );
  }
  return (
    <>
      <FormIntro
        icon="email-check-outline"
        title={t('code.title')}
        message={t(`${purpose}.sent`, {email})}
      />
      {renderCodeForm(email)}
      <Column gap="none">
        <Button
          compact
          variant="text"
          label={t('code.resend')}
          busy={requestCode.isPending}
          onPress={() =>
            requestCode.mutate(email, {
              onSuccess: () => showMessage(t('code.resent')),
              onError: error => showError(error),
            })
          }
        />
        <Button
          compact
          variant="text"
          label={t('code.changeEmail')}
          onPress={() => setStep({email, isSent: false})}
        />
      </Column>
    </>
  );
}
