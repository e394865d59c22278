// What operators do with articles and benefits.
import { useQuery } from '@tanstack/vue-query'
import type { Benefit, NewBenefit } from '#contract/schemas/benefits'
import type { Page } from '#contract/schemas/common'
import type { NewArticle } from '#contract/schemas/newArticle'
import type { Post, PostDetail } from '#contract/schemas/posts'
import { HEADLINES_KEY } from './articleHeadlines'
import { benefitsKey } from './benefits'
import { api } from './client'
import { ApiError } from './errors'
import { sentOnce } from './idempotency'
import { invalidatePostLists, postKey, postListKey, removePosts } from './postCache'
import { invalidate, queryClient, viewerKey } from './queryClient'
import { usePagedQuery } from './usePagedQuery'

/** Which item a form saves: an existing one, or a new one that `key` makes only once. */
export interface SaveTarget {
  id: string | undefined
  key: string
}

async function save<Saved>(path: string, { id, key }: SaveTarget, body: object): Promise<Saved> {
  if (id) return api.put<Saved>(`${path}/${id}`, body)
  try {
    return await api.post<Saved>(path, body, sentOnce(key))
  } catch (error) {
    // An earlier try arrived after all, and the form has changed since.
    if (!(error instanceof ApiError) || error.code !== 'already_saved') throw error
    return api.put<Saved>(`${path}/${String(error.details?.id)}`, body)
  }
}

/** Never from a cache, so that a form cannot start from old text. Null stands for a new item. */
function useOriginal<Item>(path: string, id: string | undefined) {
  return useQuery({
    queryKey: viewerKey('editing', path, id),
    queryFn: () => (id ? api.get<Item>(`${path}/${id}`) : null),
    staleTime: Infinity,
    gcTime: 0,
  })
}

export const useOriginalArticle = (id?: string) => useOriginal<Post>('/posts', id)
export const useOriginalBenefit = (id?: string) => useOriginal<Benefit>('/benefits', id)

export function useAllArticles() {
  return usePagedQuery({
    key: postListKey('articles'),
    fetchPage: (cursor) => api.get<Page<Post>>('/articles', { cursor }),
  })
}

export function useAllBenefits() {
  return usePagedQuery({
    key: viewerKey('allBenefits'),
    fetchPage: (cursor) => api.get<Page<Benefit>>('/operator/benefits', { cursor }),
  })
}

export async function saveArticle(target: SaveTarget, article: NewArticle): Promise<void> {
  const saved = await save<PostDetail>('/articles', target, article)
  queryClient.setQueryData(postKey(saved.id), saved)
  void invalidatePostLists()
  void queryClient.invalidateQueries({ queryKey: HEADLINES_KEY })
}

export async function deleteArticle(id: string): Promise<void> {
  await api.delete(`/articles/${id}`)
  removePosts((post) => post.id === id)
  void invalidate('post', id)
  void queryClient.invalidateQueries({ queryKey: HEADLINES_KEY })
}

export async function saveBenefit(target: SaveTarget, benefit: NewBenefit): Promise<void> {
  await save('/benefits', target, benefit)
  reloadBenefits()
}

export async function deleteBenefit(id: string): Promise<void> {
  await api.delete(`/benefits/${id}`)
  reloadBenefits()
}

function reloadBenefits() {
  void queryClient.invalidateQueries({ queryKey: benefitsKey() })
  void invalidate('allBenefits')
}
