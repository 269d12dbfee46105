import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {
  Banner,
  Column,
  IconButton,
  makeStyles,
  Row,
  Text,
  useTheme,
} from '../../../shared/ui';
import type {Status} from '../hooks/queries';
import {MAX_QUESTION_LENGTH, type ComposerState} from '../hooks/useComposer';
import {QuotaNotice} from './QuotaNotice';

const COUNTER_THRESHOLD = MAX_QUESTION_LENGTH - 100;

interface Props {
  state: ComposerState;
  status?: Status;
}

export function Composer({state, status}: Props) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const {t} = useTranslation('assistant');
  return (
    <Column gap="sm" style={styles.composer}>
      {state.errorMessage && (
        <Banner tone="error" message={state.errorMessage} />
      )}
      {status && <QuotaNotice status={status} />}
      {state.characterCount > COUNTER_THRESHOLD && (
        <Text variant="caption" color="textSecondary" align="right">
          {`${state.characterCount}/${MAX_QUESTION_LENGTH}`}
        </Text>
      )}
      <Row align="flex-end">
        <TextInput
          multiline
          aria-label={t('chat.placeholder')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          enterKeyHint="send"
          submitBehavior="submit"
          value={state.text}
          onChangeText={state.setText}
          onSubmitEditing={state.sendQuestion}
          style={styles.input}
        />
        <View style={styles.send}>
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t('chat.send')}
            disabled={!state.canSend}
            onPress={state.sendQuestion}
          />
        </View>
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({colors, radii, spacing, typography}) => ({
  composer: {paddingBottom: spacing.md},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 116,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    ...typography.body,
  },
  send: {paddingBottom: 2},
}));
