import { Fragment, type ReactNode } from 'react';
import { DetailRow } from './DetailRow';
import { Divider } from './Divider';

export interface Detail {
  label: string;
  /** Null omits the row. */
  value: ReactNode;
}

/** The rows below a card's heading, each after a divider. */
export function DetailList({ details }: { details: Detail[] }): ReactNode {
  return details
    .filter(({ value }) => value !== null)
    .map((detail, index) => (
      <Fragment key={index}>
        <Divider />
        <DetailRow {...detail} />
      </Fragment>
    ));
}
