const NAME = 'simulator';

/** The little that the simulator cannot work out from the time, kept in the database. */
export async function loadMemory({ db }) {
  const model = db.models.Property;
  let saved = (await db.findOne(model, { where: { name: NAME } }))?.value ?? '{}';
  const state = { clockAheadMs: 0, shifts: {}, filledTo: {}, reportedTo: {}, ...JSON.parse(saved) };

  async function save() {
    const value = JSON.stringify(state);
    if (value === saved) return;
    await db.write((transaction) => db.saveAll(model, [{ name: NAME, value }], transaction));
    saved = value;
  }
  return { state, save };
}
