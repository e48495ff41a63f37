// Column kinds for models and migrations. A row reads the same on both databases: decimals,
// instants and dates are strings. `postgresType` is what a migration creates there.
import { DataTypes } from 'sequelize';

const column = (type, postgresType) => () => ({ type, postgresType, allowNull: false });

export const text = column(DataTypes.TEXT, 'TEXT COLLATE "C"');
/** Text on SQLite, whose own DECIMAL is a float. Never add, compare or sort one in SQL. */
export const decimal = column(DataTypes.TEXT, 'NUMERIC');
/** ISO 8601 in UTC with milliseconds, as `toInstant` gives, so that text order is time order. */
export const instant = column(DataTypes.TEXT, 'TIMESTAMPTZ');
export const date = column(DataTypes.TEXT, 'DATE');
export const integer = column(DataTypes.BIGINT);
export const flag = column(DataTypes.BOOLEAN);
/** An object or an array. */
export const json = column(DataTypes.JSON);

export const optional = (base) => ({ ...base, allowNull: true });
/** Several in one table make a composite key. */
export const key = (base = text()) => ({ ...base, primaryKey: true });
export const reference = (table) => ({ ...text(), references: { model: table, key: 'id' } });
