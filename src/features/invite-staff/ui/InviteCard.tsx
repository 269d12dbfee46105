import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {Card, makeStyles, SummaryCard, Text} from '../../../shared/ui';
import {QrCode} from './QrCode';

/** The active team's invite, as a code to type and a QR code to scan. */
export function InviteCard() {
  const styles = useStyles();
  const {t} = useTranslation('settings');
  const {name: teamName, inviteCode = '', inviteUrl = ''} = useActiveTeam();
  return (
    <>
      <SummaryCard>
        <Text variant="smallStrong" color="onFill" align="center">
          {t('invite.code')}
        </Text>
        <Text
          selectable
          variant="display"
          color="onFill"
          align="center"
          maxFontSizeMultiplier={1}
          // The spaces make a screen reader spell the code.
          aria-label={[...inviteCode].join(' ')}
          style={styles.code}>
          {inviteCode}
        </Text>
      </SummaryCard>
      <Card>
        <QrCode text={inviteUrl} label={t('invite.qrLabel', {teamName})} />
        <Text variant="small" color="textSecondary" align="center">
          {t('invite.qrHint', {teamName})}
        </Text>
      </Card>
    </>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  code: {letterSpacing: spacing.xs},
}));
