import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Team} from '../../../entities/team';
import {Banner, Button, Column, Row, useSnackbar} from '../../../shared/ui';
import {usePurchase} from '../hooks/usePurchase';
import {hasPro} from '../model/plan';
import {ActivationForm} from './ActivationForm';

interface Props {
  team: Team;
  /** Adds a "Not now" button, and is also called after an upgrade. */
  onClose?(): void;
  /** Shown above the buttons, and hidden while a code is being entered. */
  children: ReactNode;
}

export function PurchasePanel({team, onClose, children}: Props) {
  const {t} = useTranslation('billing');
  const {showMessage} = useSnackbar();
  const teamName = team.name;
  const {start, pendingAction, errorMessage, codeRequest} = usePurchase(
    team.id,
    () => {
      showMessage(t('upgraded', {teamName}));
      onClose?.();
    },
  );

  if (codeRequest) {
    return <ActivationForm teamId={team.id} onFinish={codeRequest.resolve} />;
  }
  return (
    <Column gap="lg">
      {children}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Column gap="xs">
        <Button
          label={hasPro(team) ? t('renew') : t('upgrade', {teamName})}
          busy={pendingAction === 'purchase'}
          disabled={pendingAction === 'restore'}
          onPress={() => start('purchase')}
        />
        <Row wrap justify="space-around">
          <Button
            compact
            variant="text"
            label={t('restore')}
            busy={pendingAction === 'restore'}
            disabled={pendingAction === 'purchase'}
            onPress={() => start('restore')}
          />
          {onClose && (
            <Button
              compact
              variant="text"
              label={t('notNow')}
              onPress={onClose}
            />
          )}
        </Row>
      </Column>
    </Column>
  );
}
