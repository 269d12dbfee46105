import {Switch} from 'react-native-paper';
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
          color={colors.primary}
          hitSlop={12}
        />
      }
    />
  );
}
