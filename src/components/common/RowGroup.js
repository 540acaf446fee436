import { Children, Fragment } from 'react';
import { SPACING } from '../../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';

/** The horizontal layout of a row, aligned with the dividers. */
export const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.gap,
  paddingHorizontal: SPACING.card,
};

/** A card with a divider between its rows. `footer` follows the last row without one. */
export function RowGroup({ children, footer }) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
      {footer}
    </Card>
  );
}
