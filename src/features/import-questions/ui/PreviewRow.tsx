import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {
  AnswerChip,
  Card,
  Chip,
  Column,
  Icon,
  Row,
  Text,
} from '../../../shared/ui';

export function PreviewRow({row}: {row: Schemas['ImportRow']}) {
  const {t} = useTranslation('transfer');
  const {sheetName, number, statement, problem} = row;
  const isDuplicate = problem === 'duplicate';
  const problemColor = isDuplicate ? 'textSecondary' : 'error';
  return (
    <Card>
      <Column gap="none">
        <Text variant="caption" color="textSecondary">
          {sheetName
            ? t('import.sheetRow', {sheetName, number})
            : t('import.row', {number})}
        </Text>
        {statement !== '' && (
          <Text variant="bodyStrong" numberOfLines={problem && 3}>
            {statement}
          </Text>
        )}
      </Column>
      {problem ? (
        <Row>
          <Icon
            name={isDuplicate ? 'content-copy' : 'alert-outline'}
            size={18}
            color={problemColor}
          />
          <Column fill>
            <Text variant="small" color={problemColor}>
              {t(`import.problems.${problem}`)}
            </Text>
          </Column>
        </Row>
      ) : (
        <Row wrap>
          <AnswerChip answer={row.answer} />
          <Chip label={row.topicName} />
        </Row>
      )}
    </Card>
  );
}
