import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {matchesSearch} from '../../lib';
import {ListRow, type ListRowProps} from '../display/ListRow';
import {SearchField} from '../form/SearchField';
import {Icon} from '../primitives/Icon';
import {Text} from '../primitives/Text';
import {makeStyles} from '../theme';
import {Sheet} from './Sheet';

const SEARCH_THRESHOLD = 12;

export interface Option<Value>
  extends Pick<
    ListRowProps,
    'subtitle' | 'icon' | 'tone' | 'leading' | 'titleColor' | 'disabled'
  > {
  value: Value;
  label: string;
}

interface ListProps<Value> {
  options: readonly Option<Value>[];
  /** The selected value, or null for none. Omit it for a menu of actions. */
  value?: Value | null;
  onSelect: (value: Value) => void;
}

function OptionList<Value>({options, value, onSelect}: ListProps<Value>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const isMenu = value === undefined;
  return (
    <>
      {options.length > SEARCH_THRESHOLD && (
        <View style={styles.padded}>
          <SearchField value={search} onChangeText={setSearch} />
        </View>
      )}
      <FlatList
        data={options.filter(({label, subtitle = ''}) =>
          matchesSearch(`${label} ${subtitle}`, search),
        )}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={SEARCH_THRESHOLD}
        renderItem={({item: {label, value: optionValue, ...rowProps}}) => (
          <ListRow
            {...rowProps}
            title={label}
            role={isMenu ? 'button' : 'radio'}
            aria-checked={isMenu ? undefined : optionValue === value}
            trailing={
              optionValue === value && <Icon name="check" color="primary" />
            }
            onPress={() => onSelect(optionValue)}
          />
        )}
        ListEmptyComponent={
          search === '' ? undefined : (
            <Text color="textSecondary" style={styles.padded}>
              {t('field.noMatches')}
            </Text>
          )
        }
      />
    </>
  );
}

interface Props<Value> extends ListProps<Value> {
  visible: boolean;
  onDismiss: () => void;
  title: string;
  footer?: ReactNode;
}

/** A single-choice picker that closes on selection. Long lists get a search field. */
export function OptionSheet<Value extends string | number | boolean>({
  options,
  value,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  return (
    <Sheet {...sheetProps} scroll={false}>
      <OptionList
        options={options}
        value={value}
        onSelect={selectedValue => {
          sheetProps.onDismiss();
          onSelect(selectedValue);
        }}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  padded: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
}));
