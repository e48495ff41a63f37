const STEPS = 5;

/** Touches the middle of an element and moves by so many points. Gives the function that lets go. */
export async function drag(locator, { x = 0, y = 0 }) {
  const page = locator.page();
  const devtools = await page.context().newCDPSession(page);
  const box = await locator.boundingBox();
  const touch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const pointAt = (share) => ({
    x: box.x + box.width / 2 + x * share,
    y: box.y + box.height / 2 + y * share,
  });

  // Sent together, so that a busy machine cannot turn the start into a long press.
  await Promise.all([touch('touchStart', [pointAt(0)]), touch('touchMove', [pointAt(1 / STEPS)])]);
  for (let step = 2; step <= STEPS; step += 1) await touch('touchMove', [pointAt(step / STEPS)]);
  return () => touch('touchEnd', []);
}
