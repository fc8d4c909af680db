import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'trailing' | 'isDisabled' | 'aria-label'
> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  isSelected,
  trailing = null,
  ...rowProps
}: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={trailing}
      leading={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? 'accent' : 'outline'}
        />
      }
    />
  );
}
