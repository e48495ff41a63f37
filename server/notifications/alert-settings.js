import { TOPICS } from '@aliquot/core/notification-topics';

/** Which topics alert a customer, as `{topic: isOn}`. The inbox keeps every notification regardless. */
export function createAlertSettings({ db, bus }) {
  const { MutedTopic } = db.models;

  async function get({ id: userId }) {
    const muted = (await db.find(MutedTopic, { where: { userId } })).map(({ topic }) => topic);
    return Object.fromEntries(TOPICS.map((topic) => [topic, !muted.includes(topic)]));
  }

  async function change(user, changes) {
    const rowsSetTo = (isOn) =>
      TOPICS.filter((topic) => changes[topic] === isOn).map((topic) => ({
        userId: user.id,
        topic,
      }));
    await db.write(async (transaction) => {
      await db.saveAll(MutedTopic, rowsSetTo(false), transaction);
      await db.removeAll(MutedTopic, rowsSetTo(true), transaction);
    });
    const data = await get(user);
    bus.publish('events', [{ userId: user.id, type: 'alerts.update', data }]);
    return data;
  }

  return { get, change };
}
