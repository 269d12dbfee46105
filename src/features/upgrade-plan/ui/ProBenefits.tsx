import {useTranslation} from 'react-i18next';
import {Column, IconTile, Row, Text} from '../../../shared/ui';
import {PRO_FEATURE_ICONS} from '../model/features';

const BENEFITS = ['documents', 'assistant', 'autoPilot'] as const;

export function ProBenefits() {
  const {t} = useTranslation('billing');
  return (
    <Column gap="lg">
      {BENEFITS.map(benefit => (
        <Row key={benefit} gap="md">
          <IconTile icon={PRO_FEATURE_ICONS[benefit]} />
          <Column fill gap="none">
            <Text variant="bodyStrong">{t(`benefits.${benefit}.title`)}</Text>
            <Text variant="small" color="textSecondary">
              {t(`benefits.${benefit}.subtitle`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
