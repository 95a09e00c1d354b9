import type { CommentAudience } from '../../realtime/subscriptions';
import { stillListening } from '../blocks/blocks';
import { findComment, isWithheldFrom } from './comments';
import { findDiscussion } from './discussion';

export const commentAudience: CommentAudience = {
  async mayFollow(db, target, userIds) {
    const discussion = await findDiscussion(db, target);
    return userIds.filter((userId) => discussion?.admits(userId));
  },

  async mayHearOf(db, target, commentId, userIds) {
    const comment = await findComment(db, commentId);
    if (!comment) return [];
    // Asked again, since the target may have gone private or been hidden.
    const discussion = await findDiscussion(db, target);
    const readers = userIds.filter(
      (userId) => discussion?.admits(userId) && !isWithheldFrom(userId, discussion, comment),
    );
    return stillListening(db, comment.authorId, readers);
  },
};
