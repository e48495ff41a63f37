import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';

const MOST_DEVICES = 20;

/** Gives the Device of `{installationId, platform}`, adding it in place of the oldest if need be. */
export function registerDevice({ db, clock }, { id: userId }, installation) {
  const { Device } = db.models;
  const fresh = { id: newId(), userId, ...installation, createdAt: toInstant(clock.now()) };
  return db.write(async (transaction) => {
    await Device.bulkCreate([fresh], { ignoreDuplicates: true, transaction });
    const all = await db.find(Device, { where: { userId }, order: [['id', 'DESC']], transaction });
    await db.removeAll(Device, all.slice(MOST_DEVICES), transaction);
    return all.find(({ installationId }) => installationId === fresh.installationId);
  });
}
