import type {Schemas} from '../../../shared/api';
import {getFraction} from '../../../shared/lib';
import {StackedBar, type ColorName} from '../../../shared/ui';

interface Props {
  progress: Schemas['KnowledgeProgress'];
  trackColor?: ColorName;
}

export function KnowledgeBar({progress, trackColor}: Props) {
  const {knownCount, learningCount, questionCount} = progress;
  return (
    <StackedBar
      trackColor={trackColor}
      segments={[
        {fraction: getFraction(knownCount, questionCount), color: 'successBar'},
        {
          fraction: getFraction(learningCount, questionCount),
          color: 'warningBar',
        },
      ]}
    />
  );
}
