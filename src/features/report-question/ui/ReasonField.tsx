import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {
  Column,
  FieldFrame,
  Icon,
  makeStyles,
  Text,
  Touchable,
} from '../../../shared/ui';

const REASONS = [
  'wrong_answer',
  'unclear',
  'outdated',
  'translation',
  'other',
] as const;

interface Props {
  control: Control<Schemas['QuestionReportRequest']>;
}

export function ReasonField({control}: Props) {
  const {t} = useTranslation('content');
  const styles = useStyles();
  const {field, fieldState} = useController({
    control,
    name: 'reason',
    rules: {required: t('errors.choice_required')},
  });
  return (
    <FieldFrame error={fieldState.error?.message}>
      <Column role="radiogroup" aria-label={t('report.title')} gap="none">
        {REASONS.map(reason => {
          const isSelected = reason === field.value;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(reason)}
              style={styles.option}>
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
              <Text style={styles.label}>{t(`report.reasons.${reason}`)}</Text>
            </Touchable>
          );
        })}
      </Column>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  option: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
}));
