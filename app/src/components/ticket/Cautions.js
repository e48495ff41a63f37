import { describeCover } from '@aliquot/core/ticket/wording';
import { Notice } from '../kit';

/** What the customer should read first: a ticket's or preview's warnings, and any cover. */
export function Cautions({ order, instrument, warnings }) {
  const cover = order && describeCover(order, instrument);
  return (
    <>
      {warnings.map((warning, index) => (
        <Notice key={index} tone="warning">
          {warning}
        </Notice>
      ))}
      {cover && <Notice icon="lock-closed">{cover}</Notice>}
    </>
  );
}
