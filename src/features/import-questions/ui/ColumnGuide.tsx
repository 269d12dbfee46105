import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, SectionTitle, Text} from '../../../shared/ui';

const COLUMNS = [
  {name: 'statement', icon: 'format-quote-open', tone: 'primary'},
  {name: 'answer', icon: 'check-circle-outline', tone: 'primary'},
  {name: 'explanation', icon: 'lightbulb-outline', tone: 'neutral'},
  {name: 'topic', icon: 'tag-outline', tone: 'neutral'},
] as const;

export function ColumnGuide() {
  const {t} = useTranslation('transfer');
  return (
    <>
      <SectionTitle title={t('import.columnsTitle')} />
      <ListGroup>
        {COLUMNS.map(({name, ...tile}) => (
          <ListRow
            key={name}
            {...tile}
            title={t(`import.columns.${name}.title`)}
            subtitle={t(`import.columns.${name}.subtitle`)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('import.limits')}
      </Text>
    </>
  );
}
