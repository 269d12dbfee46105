import {useTranslation} from 'react-i18next';
import type {Team} from '../../../entities/team';
import {
  Banner,
  Button,
  Chip,
  Column,
  Row,
  Sheet,
  Text,
} from '../../../shared/ui';
import {ProBenefits} from './ProBenefits';
import {PurchasePanel} from './PurchasePanel';

interface Props {
  team: Team;
  visible: boolean;
  onDismiss(): void;
}

export function UpgradeSheet({team, visible, onDismiss}: Props) {
  const {t} = useTranslation('billing');
  const offer = (
    <Column>
      <Row>
        <Chip tone="warning" icon="creation" label={t('proName')} />
      </Row>
      <Text role="heading" variant="headline">
        {t('headline')}
      </Text>
      <ProBenefits />
    </Column>
  );
  return (
    <Sheet
      hideTitle
      title={t('proName')}
      visible={visible}
      onDismiss={onDismiss}>
      {team.role === 'admin' ? (
        <PurchasePanel team={team} onClose={onDismiss}>
          {offer}
        </PurchasePanel>
      ) : (
        <Column gap="lg">
          {offer}
          <Banner message={t('askAdmin', {teamName: team.name})} />
          <Button label={t('gotIt')} onPress={onDismiss} />
        </Column>
      )}
    </Sheet>
  );
}
