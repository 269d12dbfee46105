import {useTranslation} from 'react-i18next';
import {useServices} from '../../../shared/services';
import {Column, IconButton, Row, Text, useSnackbar} from '../../../shared/ui';

/** Shows the ID for which the operator issues an activation code. */
export function TeamIdRow({teamId}: {teamId: string}) {
  const {t} = useTranslation('billing');
  const {clipboard} = useServices();
  const {showMessage} = useSnackbar();

  function copyTeamId() {
    clipboard.setText(teamId);
    showMessage(t('teamId.copied'));
  }

  return (
    <Row>
      <Column fill gap="none">
        <Text variant="smallStrong">{t('teamId.label')}</Text>
        <Text selectable variant="small" color="textSecondary">
          {teamId}
        </Text>
      </Column>
      <IconButton
        icon="content-copy"
        variant="tonal"
        label={t('teamId.copy')}
        onPress={copyTeamId}
      />
    </Row>
  );
}
