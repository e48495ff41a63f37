import { IMAGE_TYPE } from '../../files/images.js';
import { notFound } from '../../platform/refusal.js';
import { formatUtc, sendPrivately } from '../html.js';

const FORMS = [
  { decision: 'restore', label: 'Keep the post' },
  { decision: 'hide', label: 'Hide the post', isRefusal: true },
];

const cardOf = ({ id, author, body, imageKeys, hidden, reports, createdAt }) => ({
  id,
  title: `Post by ${author.displayName}`,
  quote: body,
  images: imageKeys.map((key) => `/office/pictures/${key}`),
  facts: [
    ['Posted', formatUtc(createdAt)],
    ['Now', hidden ? 'Hidden until you decide' : 'Showing'],
    ...reports.map(({ reason }, index) => [`Report ${index + 1}`, reason || 'No reason given']),
  ],
  forms: FORMS,
});

export const postQueue = ({ community: { moderation } }) => ({
  name: 'posts',
  title: 'Reported posts',
  actions: { restore: 'Kept a post', hide: 'Hid a post' },
  pending: (page) => moderation.reported(page),
  cards: (page) => page.map(cardOf),
  decide: (id, { decision, within }) => moderation[decision](id, { within }),
});

export const pictureRoute = ({ files }) => ({
  method: 'get',
  path: '/office/pictures/:key',
  access: 'operator',
  summary: "A post's picture, even while the post is hidden",
  produces: IMAGE_TYPE,
  async handle({ params, response }) {
    const picture = await files.read(params.key);
    if (!picture) throw notFound('Picture');
    sendPrivately(response, picture.type, picture.bytes);
  },
});
