import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {Card, Chip, Column, Row, Text} from '../../../shared/ui';
import {formatPercentKnown} from '../lib/formatPercentKnown';
import {KnowledgeBar} from './KnowledgeBar';
import {KNOWLEDGE_STATES, STATE_APPEARANCE} from '../model/stateAppearance';

interface Props {
  progress: Schemas['KnowledgeProgress'];
  /** Whether `progress` is the signed-in user's. */
  isOwn: boolean;
}

export function KnowledgeSummary({progress, isOwn}: Props) {
  const {t} = useTranslation('knowledge');
  const {knownCount, questionCount, percentKnown} = progress;
  return (
    <Card>
      <Column>
        <Row>
          <Column fill>
            <Text variant="bodyStrong">
              {t(isOwn ? 'map.ownSummary' : 'map.memberSummary', {
                knownCount,
                questionCount,
              })}
            </Text>
          </Column>
          <Text variant="small" color="textSecondary">
            {formatPercentKnown(percentKnown)}
          </Text>
        </Row>
        <KnowledgeBar progress={progress} />
        <Row wrap>
          {KNOWLEDGE_STATES.map(state => (
            <Chip
              key={state}
              {...STATE_APPEARANCE[state]}
              label={t(`counts.${state}`, {count: progress[`${state}Count`]})}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}
