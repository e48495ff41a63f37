/** Positions equal their history: every fill, and every other movement of shares. */
export async function auditPositions({ book, pages, expectEqual }, { shares }) {
  for await (const movements of pages('ShareMovement')) {
    for (const { symbol, qty } of movements) shares.add(symbol, qty);
  }
  for (const symbol of new Set([...shares.names(), ...book.positions.keys()])) {
    const held = book.positions.get(symbol)?.qty ?? '0';
    expectEqual('positions', `The position in ${symbol}`, held, shares.get(symbol));
  }
}
