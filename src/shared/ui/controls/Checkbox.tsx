import type {ReactNode} from 'react';
import {ListRow} from '../display/ListRow';
import {Icon} from '../primitives/Icon';

interface Props {
  title: string;
  subtitle?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  action?: ReactNode;
  children?: ReactNode;
}

/** A checkbox row for a ListGroup or a grouped List. */
export function Checkbox({checked, onChange, ...rowProps}: Props) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      leading={
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={checked ? 'primary' : 'textSecondary'}
        />
      }
      trailing={null}
    />
  );
}
