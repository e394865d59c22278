interface Threaded {
  id: string
  threadId: string | null
}

/**
 * Takes comments oldest first and moves each reply under its top-level comment. Replies whose
 * top-level comment is missing stay together where the first of them was.
 */
export function inThreadOrder<Comment extends Threaded>(comments: readonly Comment[]): Comment[] {
  const threads = new Map<string, Comment[]>()
  for (const comment of comments) {
    const threadId = comment.threadId ?? comment.id
    const thread = threads.get(threadId)
    if (thread) thread.push(comment)
    else threads.set(threadId, [comment])
  }
  return [...threads.values()].flat()
}
