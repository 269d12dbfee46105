import {useTranslation} from 'react-i18next';
import {
  FieldFrame,
  Icon,
  makeStyles,
  Row,
  Text,
  Touchable,
} from '../../../shared/ui';
import {
  restaurantTypeIcons,
  restaurantTypes,
  type RestaurantType,
} from '../model/restaurantTypes';

interface Props {
  value: RestaurantType;
  onChange(value: RestaurantType): void;
}

export function RestaurantTypeField({value, onChange}: Props) {
  const styles = useStyles();
  const {t} = useTranslation('teams');
  const label = t('restaurantType');
  return (
    <FieldFrame label={label} hint={t('restaurantTypeHint')}>
      <Row wrap align="stretch" role="radiogroup" aria-label={label}>
        {restaurantTypes.map(type => {
          const isSelected = type === value;
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[styles.option, isSelected && styles.selected]}>
              <Icon
                name={isSelected ? 'check-circle' : restaurantTypeIcons[type]}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
              <Text
                variant="smallStrong"
                color={isSelected ? 'primary' : 'text'}
                style={styles.label}>
                {t(`restaurantTypes.${type}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({colors, radii, sizes, spacing}) => ({
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  label: {flex: 1},
}));
