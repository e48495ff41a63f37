import { createCipher } from '../files/cipher.js';
import { createApplications } from './applications.js';
import { KycSubmission } from './models.js';
import { createReview } from './review.js';
import { kycRoutes } from './routes.js';

export const models = { KycSubmission };

export function create(context) {
  const cipher = createCipher(context.settings.SECRET_KEY, 'tax ids');
  const service = { ...createApplications(context, cipher), ...createReview(context, cipher) };
  return { service, routes: kycRoutes(service) };
}
