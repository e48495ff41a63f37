import { DataTypes } from 'sequelize';
import { flag, instant, key, reference } from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('files', {
    id: key(),
    ownerId: reference('users'),
    isPrivate: flag(),
    createdAt: instant(),
    bytes: { type: DataTypes.BLOB, allowNull: false },
  });
}
