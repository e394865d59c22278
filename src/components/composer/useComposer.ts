import { ref } from 'vue'
import type { Post } from '#contract/schemas/posts'
import { useDraft } from '@/api/drafts'
import { ApiError, hasCode } from '@/api/errors'
import { newIdempotencyKey } from '@/api/idempotency'
import { invalidatePostLists } from '@/api/postCache'
import { fetchPostedMedia } from '@/api/postedMedia'
import { createPost, editPost } from '@/api/postWrites'
import { showError } from '../base/feedback'
import { blankDraft, contentOf, draftOf, toNewPost, type BoardChoice } from './postDraft'
import { useDraftErrors } from './useDraftErrors'

export type ComposerSubject =
  { editing: Post } | { editing?: never; board: BoardChoice; title?: string }

/** Each way in has its own draft, so that a private inquiry never turns up in a public post. */
function useSubjectDraft(subject: ComposerSubject) {
  const start = () =>
    subject.editing ? draftOf(subject.editing) : blankDraft(subject.board, subject.title)
  // In a new post, a choice of board with nothing written is not worth bringing back.
  const substanceOf = subject.editing ? toNewPost : contentOf
  const untouched = JSON.stringify(substanceOf(start()))
  return useDraft(`post.${subject.editing ? subject.editing.id : subject.board}`, {
    start,
    isUntouched: (draft) => JSON.stringify(substanceOf(draft)) === untouched,
  })
}

export function useComposer(subject: ComposerSubject) {
  const { draft, isLoaded, isResumed, save, startOver, finish } = useSubjectDraft(subject)
  const errors = useDraftErrors(draft)
  const isSending = ref(false)
  /** The post that an attempt made although its answer never came, before the text was changed. */
  const earlierVersionId = ref<string>()
  const hasLeftMediaBehind = ref(false)

  function renewKey() {
    draft.value.idempotencyKey = newIdempotencyKey()
    earlierVersionId.value = undefined
  }

  function explain(error: unknown) {
    if (error instanceof ApiError && error.code === 'already_saved') {
      earlierVersionId.value = String(error.details?.id)
      void invalidatePostLists()
      return
    }
    // The post that this key made has been deleted since; the next try must make a new one.
    if (hasCode(error, 'not_found')) renewKey()
    if (!errors.showAtField(error)) void showError(error)
  }

  /** Gives the post's id once the server has it. Until then the draft stays as it is. */
  async function send(overPostId = subject.editing?.id): Promise<string | undefined> {
    if (isSending.value || !errors.validate()) return undefined
    isSending.value = true
    try {
      await save()
      const input = toNewPost(draft.value)
      const id = await (overPostId
        ? editPost(overPostId, input)
        : createPost(input, draft.value.idempotencyKey))
      await finish()
      return id
    } catch (error) {
      explain(error)
      isSending.value = false
      return undefined
    }
  }

  /** Makes the draft a new post. False when the writer has something to look at before sending it. */
  async function separateFrom(postId: string): Promise<boolean> {
    isSending.value = true
    try {
      const { media } = draft.value
      const taken = media.length ? await fetchPostedMedia(postId) : []
      draft.value.media = media.filter(({ id }) => !taken.some((item) => item.id === id))
      hasLeftMediaBehind.value = draft.value.media.length < media.length
      renewKey()
      return !hasLeftMediaBehind.value
    } catch (error) {
      void showError(error)
      return false
    } finally {
      isSending.value = false
    }
  }

  function discard() {
    startOver()
    errors.reset()
    hasLeftMediaBehind.value = false
    earlierVersionId.value = undefined
  }

  const { errorAt } = errors
  return {
    draft,
    isLoaded,
    isResumed,
    isSending,
    earlierVersionId,
    hasLeftMediaBehind,
    errorAt,
    send,
    separateFrom,
    discard,
  }
}
