import { goLive, inNewYork } from './scenes.js';

/** A live trader with USD 10,000, on a venue that says nothing until the test `report`s for it. */
export async function onOutsideVenue(t) {
  const reportsOf = () => harness.context.trading.reports;
  const ask = (book, order, request) => reportsOf().changed(book, order, { request });
  const venue = {
    name: 'outside',
    priceMargin: '0.05',
    submit: (_book, order) => order,
    amend: (book, order, terms) => ask(book, order, { kind: 'amend', terms }),
    cancel: (book, order) => ask(book, order, { kind: 'cancel' }),
    expire: (book, order) => reportsOf().expired(book, order),
  };
  const { harness, trader } = await inNewYork(t, { adapters: { liveVenue: () => venue } });
  await goLive(harness, trader, '10000');

  const report = (event, { id }, detail) =>
    harness.context.books.run(
      trader.accountId,
      (book) => reportsOf()[event](book, book.find('Order', id), detail),
      { needs: [['Order', id]], mayOverdraw: true },
    );
  return { harness, trader, report };
}
