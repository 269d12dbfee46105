import {Switch} from 'react-native';
import {ListRow, type ListRowProps} from '../display/ListRow';
import {useTheme} from '../theme';

interface Props
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({value, onChange, disabled, ...rowProps}: Props) {
  const {colors} = useTheme();
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={colors.onFill}
          trackColor={{true: colors.primaryFill, false: colors.outline}}
          hitSlop={12}
        />
      }
    />
  );
}
