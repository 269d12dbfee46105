import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useOpenTeam} from '../../../entities/team';
import {createSubmitHandler, useApi} from '../../../shared/api';
import {
  Column,
  FormTextField,
  makeStyles,
  SubmitButton,
  useSnackbar,
} from '../../../shared/ui';

const INVITE_CODE_LENGTH = 6;

function hasInviteCodeLength(text: string): boolean {
  return text.replace(/[^a-z0-9]/gi, '').length === INVITE_CODE_LENGTH;
}

export function JoinTeamForm({initialCode = ''}: {initialCode?: string}) {
  const styles = useStyles();
  const {t} = useTranslation('teams');
  const api = useApi();
  const openTeam = useOpenTeam();
  const {showMessage} = useSnackbar();
  const form = useForm({defaultValues: {code: initialCode}});
  const submit = createSubmitHandler(form, async body => {
    const team = await api.post('/teams/join', {body});
    openTeam(team);
    showMessage(t('join.welcome', {teamName: team.name}));
  });

  return (
    <Column gap="lg">
      <FormTextField
        required
        control={form.control}
        name="code"
        label={t('join.code')}
        validate={code =>
          hasInviteCodeLength(code) ? undefined : t('join.codeFormat')
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={initialCode === ''}
        returnKeyType="go"
        onSubmitEditing={submit}
        style={styles.code}
      />
      <SubmitButton
        control={form.control}
        label={t('join.submit')}
        onPress={submit}
      />
    </Column>
  );
}

const useStyles = makeStyles(({spacing, typography}) => ({
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
}));
