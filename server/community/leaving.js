import { Op } from 'sequelize';

/** Takes all that a person wrote, liked, followed or blocked out of the community. Reports stay. */
export async function removeMember(db, posts, userId, transaction) {
  const { Post, Like, Comment, Follow, Block } = db.models;
  async function countByPost(model, where) {
    const counts = await model.count({ where, group: ['postId'], transaction });
    return new Map(counts.map(({ postId, count }) => [postId, count]));
  }
  const likes = await countByPost(Like, { userId });
  const comments = await countByPost(Comment, { authorId: userId });

  const where = { [Op.or]: { authorId: userId, id: [...likes.keys(), ...comments.keys()] } };
  const touched = await db.find(Post, { where, order: ['id'], lock: true, transaction });
  const isOwn = ({ authorId }) => authorId === userId;
  await posts.erase(touched.filter(isOwn), transaction);
  for (const post of touched.filter((each) => !isOwn(each))) {
    const change = { likes: -(likes.get(post.id) ?? 0), comments: -(comments.get(post.id) ?? 0) };
    await posts.tally(post, { userId, ...change }, transaction);
  }

  const removeAny = (model, matches) => model.destroy({ where: { [Op.or]: matches }, transaction });
  await removeAny(Like, { userId });
  await removeAny(Comment, { authorId: userId });
  await removeAny(Follow, { followerId: userId, topic: userId });
  await removeAny(Block, { blockerId: userId, blockedId: userId });
}
