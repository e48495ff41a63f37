import { buffer as readAll } from 'node:stream/consumers';
import { formatCount } from '@aliquot/core/format';
import { z } from 'zod';
import { KB, MB, declaredBytesOf } from '../platform/http/body.js';
import { Refusal, againstRule, malformed, overloaded, tooLarge } from '../platform/refusal.js';

const MOST_MEGABYTES = 20;
const MOST_BYTES_HELD = 256 * MB;
const LIMITS = {
  fileSize: MOST_MEGABYTES * MB,
  fields: 20,
  fieldSize: 32 * KB,
  fieldNestingDepth: 0,
};

/** One uploaded file in a route's `body`. */
export const uploaded = z
  .instanceof(Buffer, { error: 'must be a file' })
  .meta({ type: 'string', format: 'binary' });

let bytesHeld = 0;

/** Counts a file's bytes against what all uploads may hold, until its request is over. */
async function* withinBudget(stream, response) {
  let bytes = 0;
  response.once('close', () => (bytesHeld -= bytes));
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    if (response.closed || bytesHeld + chunk.length > MOST_BYTES_HELD) throw overloaded();
    bytes += chunk.length;
    bytesHeld += chunk.length;
    yield chunk;
  }
}

const storage = {
  _handleFile: (request, { stream }, done) =>
    readAll(withinBudget(stream, request.res)).then((buffer) => done(null, { buffer }), done),
  _removeFile: (_request, _file, done) => done(),
};

const pictureTooLarge = (field) =>
  new Refusal(413, 'too_large', `A picture can be at most ${MOST_MEGABYTES} MB`, { field });

function refusalFor(error, field, most) {
  if (error instanceof Refusal) return error;
  if (error.code === 'LIMIT_FILE_SIZE') return pictureTooLarge(field);
  if (error.code === 'LIMIT_UNEXPECTED_FILE') {
    return error.field === field
      ? againstRule({
          code: 'too_many_images',
          field,
          message: `Attach at most ${formatCount(most, 'picture')}`,
        })
      : malformed(`Send pictures as ${field}`, field);
  }
  if (error.code === 'LIMIT_FIELD_VALUE') return tooLarge('The text is too long');
  return malformed('The upload could not be read');
}

/**
 * The `parser` and `accepts` of a multipart route. The body's `field` becomes its list of up to
 * `most` Buffers.
 */
export const withImages = (field, most) => ({
  accepts: ['multipart/form-data'],
  parser(request, response, next) {
    if (declaredBytesOf(request) > most * LIMITS.fileSize + MB) return next(pictureTooLarge(field));
    const finish = (error) => {
      if (error) return next(refusalFor(error, field, most));
      if (!request.files) return next(malformed('Send this as multipart/form-data'));
      if (field in request.body) return next(malformed(`${field} must be a file`, field));
      request.body = { ...request.body, [field]: request.files.map(({ buffer }) => buffer) };
      next();
    };
    const parse = ({ default: multer }) =>
      multer({ storage, limits: LIMITS }).array(field, most)(request, response, finish);
    import('multer').then(parse).catch(next);
  },
});
