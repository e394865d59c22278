import { computedAsync } from '@vueuse/core'
import { computed } from 'vue'
import { SHIPPED_AT } from '#content/articles/catalog'
import { readCopy } from './articleCopies'
import { useArticleHeadlines } from './articleHeadlines'
import { usePost } from './postDetail'

/** An article for its own screen: the server's when it can be had, or else the phone's copy. */
export function useArticle(id: string) {
  const { query, post, ...state } = usePost(id)
  const { headlines } = useArticleHeadlines()
  const ownCopy = computedAsync(() => readCopy(id))

  // A member's post is plain text, so its id must not get it shown as Markdown.
  const isGone = computed(
    () => state.isGone.value || state.isWithheld.value || post.value?.isArticle === false,
  )

  const article = computed(() => {
    if (isGone.value) return undefined
    // Once the headlines have dropped it, an operator has deleted it.
    const isListed = headlines.value.some((headline) => headline.id === id)
    const copy = isListed ? ownCopy.value : undefined
    if (!post.value || !copy) return post.value ?? copy

    const { liked, bookmarked, likeCount, updatedAt } = post.value
    const isRevisedSince = copy.updatedAt !== SHIPPED_AT && copy.updatedAt > updatedAt
    return isRevisedSince ? { ...copy, liked, bookmarked, likeCount } : post.value
  })

  return { query, article, isGone }
}
