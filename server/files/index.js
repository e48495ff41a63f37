import { DataTypes } from 'sequelize';
import { toInstant } from '../platform/clock.js';
import { flag, instant, key, reference } from '../platform/database/columns.js';
import { randomToken } from '../platform/secrets.js';
import { createCipher } from './cipher.js';
import { IMAGE_TYPE, encodeImage } from './images.js';

const File = {
  table: 'files',
  columns: {
    id: key(),
    ownerId: reference('users'),
    isPrivate: flag(),
    bytes: { type: DataTypes.BLOB, allowNull: false },
    createdAt: instant(),
  },
};

export const models = { File };

/** Pictures live in the database, so that every server and every backup has them. */
export function create({ db, clock, settings }) {
  const model = db.models.File;
  const cipher = createCipher(settings.SECRET_KEY, 'files');

  const service = {
    encodeImage,

    /** Stores the bytes that `encodeImage` gave, and gives a key that cannot be guessed. */
    async saveImage(image, { ownerId, isPrivate }, transaction) {
      const id = randomToken();
      const bytes = isPrivate ? cipher.seal(image) : image;
      const createdAt = toInstant(clock.now());
      const options = { transaction, returning: false };
      await model.create({ id, ownerId, isPrivate, bytes, createdAt }, options);
      return id;
    },

    /** Gives `{bytes, type}` or undefined. A private file is found only when asked for as one. */
    async read(id, { isPrivate = false } = {}) {
      const file = await db.findOne(model, { where: { id, isPrivate } });
      return file && { bytes: isPrivate ? cipher.open(file.bytes) : file.bytes, type: IMAGE_TYPE };
    },

    remove: (keys, transaction) => model.destroy({ where: { id: keys }, transaction }),
  };
  return { service };
}
