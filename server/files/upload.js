import { formatCount } from '@aliquot/core/format';
import { z } from 'zod';
import { Refusal, againstRule, malformed, tooLarge } from '../platform/refusal.js';

const MOST_MEGABYTES = 20;
const LIMITS = {
  fileSize: MOST_MEGABYTES * 1024 * 1024,
  fields: 20,
  fieldSize: 32 * 1024,
  fieldNestingDepth: 0,
};

/** One uploaded file in a route's `body`. */
export const uploaded = z
  .instanceof(Buffer, { error: 'must be a file' })
  .meta({ type: 'string', format: 'binary' });

function refusalFor(error, field, most) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    const message = `A picture can be at most ${MOST_MEGABYTES} MB`;
    return new Refusal(413, 'too_large', message, { field });
  }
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
    const finish = (error) => {
      if (error) return next(refusalFor(error, field, most));
      if (!request.files) return next(malformed('Send this as multipart/form-data'));
      if (field in request.body) return next(malformed(`${field} must be a file`, field));
      request.body = { ...request.body, [field]: request.files.map(({ buffer }) => buffer) };
      next();
    };
    const parse = ({ default: multer }) =>
      multer({ limits: LIMITS }).array(field, most)(request, response, finish);
    import('multer').then(parse).catch(next);
  },
});
