import {getFraction} from '../../../shared/lib';
import {Column, ProgressRing, Row, SummaryCard, Text} from '../../../shared/ui';

const MAX_LARGE_LABEL_LENGTH = 5;

interface Props {
  count: number;
  total: number;
  title: string;
  details: string[];
}

export function HeadlineCard({count, total, title, details}: Props) {
  const label = total === 0 ? '–' : `${count}/${total}`;
  return (
    <SummaryCard>
      <Row gap="xl">
        <ProgressRing fraction={getFraction(count, total)}>
          <Text
            variant={
              label.length > MAX_LARGE_LABEL_LENGTH ? 'smallStrong' : 'headline'
            }
            color="onFill"
            allowFontScaling={false}>
            {label}
          </Text>
        </ProgressRing>
        <Column fill gap="xs">
          <Text variant="headline" color="onFill" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {details.map(detail => (
            <Text key={detail} variant="small" color="onFill">
              {detail}
            </Text>
          ))}
        </Column>
      </Row>
    </SummaryCard>
  );
}
