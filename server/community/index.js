import { createFeeds } from './feeds.js';
import { removeMember } from './leaving.js';
import { createModeration } from './moderation.js';
import { followRoutes, peopleRoutes } from './people-routes.js';
import { createPeople } from './people.js';
import { postRoutes, responseRoutes } from './post-routes.js';
import { createPosts } from './posts.js';
import { createResponses } from './responses.js';

export * as models from './models.js';

export function create(context) {
  const posts = createPosts(context);
  const service = {
    posts,
    feeds: createFeeds(context, posts),
    responses: createResponses(context, posts),
    people: createPeople(context),
    moderation: createModeration(context, posts),
  };
  context.auth.onClose((userId, transaction) =>
    removeMember(context.db, posts, userId, transaction),
  );

  const routes = [
    ...postRoutes(context, service),
    ...responseRoutes(service),
    ...followRoutes(service),
    ...peopleRoutes(service),
  ];
  return { service, routes };
}
