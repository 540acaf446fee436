import { Icon } from './Icon';
import { PressableRow } from './ListRow';

/** A row that opens another screen, a sheet or a system dialog. */
export function LinkRow({ icon, ...rowProps }) {
  return (
    <PressableRow
      leading={icon && <Icon name={icon} />}
      trailing={<Icon name="chevronRight" size={18} />}
      {...rowProps}
    />
  );
}
