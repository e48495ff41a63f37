import { boundedLine } from '../platform/admission.js';
import { againstRule } from '../platform/refusal.js';

export const IMAGE_TYPE = 'image/jpeg';

const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const MOST_MEGAPIXELS = 110;
const inTurn = boundedLine({ atOnce: 2, mostWaiting: 32 });

function problemOf({ format, compression, width, height }) {
  if (!FORMATS.includes(format)) return 'That file is not a picture. Choose a JPEG, PNG or WebP';
  if (compression === 'hevc') return 'HEIC pictures cannot be read. Save it as a JPEG first';
  if (width * height > MOST_MEGAPIXELS * 1e6) {
    return `That picture is over ${MOST_MEGAPIXELS} megapixels. Choose a smaller one`;
  }
}

async function encode(upload, { field, longestSide = 1600 }) {
  const refuse = (message) => againstRule({ code: 'bad_image', field, message });
  if (upload.length === 0) throw refuse('That file is empty. Choose another');

  const { default: sharp } = await import('sharp');
  // No picture is read twice, and an ID photo should not linger in memory.
  sharp.cache(false);
  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const problem = problemOf(await image.metadata().catch(() => ({})));
  if (problem) throw refuse(problem);

  return image
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(() => Promise.reject(refuse('That picture is damaged. Choose another')));
}

/**
 * Gives an upload as an upright JPEG without its metadata, or refuses it, naming `field`. It is
 * slow, so it comes before a transaction.
 */
export const encodeImage = (upload, options = {}) => inTurn(() => encode(upload, options));
