const LIFT_A_DOUBLING_MS = 4 * 3_600_000;
const LIKES_A_COMMENT = 2;

/**
 * A post's place in Trending is the time that it was made, moved later by its likes and comments.
 * It never passes `ceilingMs`, at most the present, so a new post starts at the top.
 */
export function heatOf({ createdAt, likeCount, commentCount }, ceilingMs) {
  const liftMs = LIFT_A_DOUBLING_MS * Math.log2(1 + likeCount + LIKES_A_COMMENT * commentCount);
  return Math.min(Math.round(Date.parse(createdAt) + liftMs), ceilingMs);
}
