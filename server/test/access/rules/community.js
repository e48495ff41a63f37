import { PHOTO } from '../scene.js';
import { anyone, customers, ofApple, on, owner } from './kinds.js';

const onNeighbour = (scene) => ({ params: { id: scene.neighbour.user.id } });

export const COMMUNITY_RULES = {
  'GET /posts': customers(
    ...[{ feed: 'trending' }, { feed: 'following' }, { symbol: 'AAPL' }].map((query) => ({
      query,
    })),
  ),
  'POST /posts': customers({ body: { body: 'Bought $AAPL', images: PHOTO } }),
  'GET /posts/:id': customers(on('post')),
  'DELETE /posts/:id': owner(on('post')),
  'GET /posts/:id/images/:key': anyone(async (scene) => {
    const { id, imageKeys } = await scene.post();
    return { params: { id, key: imageKeys[0] } };
  }),
  'PUT /posts/:id/like': customers(on('post')),
  'DELETE /posts/:id/like': customers(on('post')),
  'GET /posts/:id/comments': customers(on('post')),
  'POST /posts/:id/comments': customers(on('post', { body: { body: 'Agreed' } })),
  'DELETE /posts/:id/comments/:commentId': owner(async (scene) => {
    const { id } = await scene.post();
    const comment = await scene.owner.post(`/posts/${id}/comments`, { body: 'Still am' });
    return { params: { id, commentId: comment.id } };
  }),
  'POST /posts/:id/reports': customers(async (scene) => ({
    params: { id: (await scene.post(scene.neighbour)).id },
    body: { reason: 'Spam' },
  })),

  'GET /people/:id': customers((scene) => ({ params: { id: scene.owner.user.id } })),
  'GET /follows': customers(),
  'PUT /follows/people/:id': customers(onNeighbour),
  'DELETE /follows/people/:id': customers(onNeighbour),
  'PUT /follows/tickers/:symbol': customers(ofApple()),
  'DELETE /follows/tickers/:symbol': customers(ofApple()),
  'GET /blocks': customers(),
  'PUT /blocks/:id': customers(onNeighbour),
  'DELETE /blocks/:id': customers(onNeighbour),
};
