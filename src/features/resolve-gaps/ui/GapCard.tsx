import {useTranslation} from 'react-i18next';
import type {Gap} from '../../../entities/gap';
import {formatRelativeTime} from '../../../shared/lib';
import {Button, Card, Chip, Column, Row, Text} from '../../../shared/ui';

function GapChip({gap}: {gap: Gap}) {
  const {t} = useTranslation('assistant');
  if (gap.status === 'resolved') {
    return (
      <Chip
        tone="success"
        icon={gap.documentName ? 'file-document-outline' : 'check'}
        label={gap.documentName ?? t('gaps.resolvedChip')}
      />
    );
  }
  return (
    <Chip
      tone={gap.reason === 'not_covered' ? 'warning' : 'error'}
      label={t(`gaps.reason.${gap.reason}`)}
    />
  );
}

interface Props {
  gap: Gap;
  isResolving: boolean;
  onResolvePress: () => void;
}

export function GapCard({gap, isResolving, onResolvePress}: Props) {
  const {t} = useTranslation('assistant');
  const askCount = t('gaps.askCount', {count: gap.askCount});
  return (
    <Card>
      <Column gap="xs">
        <Text variant="bodyStrong">{gap.question}</Text>
        <Text
          variant="small"
          color="textSecondary">{`${askCount} · ${formatRelativeTime(
          gap.lastAskedAt,
        )}`}</Text>
      </Column>
      <Row justify="space-between">
        <GapChip gap={gap} />
        {gap.status === 'open' && (
          <Button
            compact
            variant="tonal"
            label={t('gaps.resolve')}
            aria-label={t('gaps.resolveLabel', {question: gap.question})}
            busy={isResolving}
            onPress={onResolvePress}
          />
        )}
      </Row>
    </Card>
  );
}
