import pg from 'pg';
import { Sequelize } from 'sequelize';
import { SettingsError } from '../settings.js';

const { INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
pg.types.setTypeParser(TIMESTAMPTZ, (value) => parseTimestamp(value).toISOString());
pg.types.setTypeParser(INT8, Number);

export async function connectPostgres(url, options) {
  const sequelize = new Sequelize(url, { ...options, dialectModule: pg, pool: { max: 10 } });
  await sequelize.authenticate().catch(({ message }) => {
    throw new SettingsError(
      `DATABASE_URL must name a PostgreSQL database that answers (${message})`,
    );
  });
  return {
    sequelize,
    write: (work) => sequelize.transaction(work),
    snapshot: (work) => sequelize.transaction({ isolationLevel: 'REPEATABLE READ' }, work),
    close: () => sequelize.close(),
  };
}
