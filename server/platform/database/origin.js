import { SettingsError } from '../settings.js';
import { key, text } from './columns.js';

/** Single facts about the database itself. */
export const Property = { table: 'properties', columns: { name: key(), value: text() } };

/** Simulated money must never be taken for real money, so a database serves only its maker. */
export function claimDatabase(db, origin) {
  return db.write(async (transaction) => {
    const model = db.models.Property;
    const row = { name: 'origin', value: origin };
    await model.bulkCreate([row], { ignoreDuplicates: true, transaction });
    const { value } = await db.findOne(model, { where: { name: row.name }, transaction });
    if (value === origin) return;
    throw new SettingsError(
      `This is a ${value} database, which ${origin} cannot open. Set another DATA_DIR or DATABASE_URL`,
    );
  });
}
