<script setup lang="ts">
import { lockClosedOutline } from 'ionicons/icons'
import { computed } from 'vue'
import { usePost } from '@/api/postDetail'
import { viewerId } from '@/api/session'
import { t } from '@/utils/i18n/messages/composer'
import { problemMessage } from '@/utils/i18n/problemMessage'
import EmptyState from '../base/EmptyState.vue'
import ErrorState from '../base/ErrorState.vue'
import SkeletonRows from '../base/SkeletonRows.vue'
import PostUnavailable from '../post/PostUnavailable.vue'

const { id } = defineProps<{ id: string }>()

const { query, detail, isGone, isWithheld } = usePost(id)

const refusal = computed(() => {
  const post = detail.value
  if (!post) return undefined
  if (post.authorId !== viewerId.value || post.isArticle) return problemMessage({ code: 'refused' })
  return post.status === 'hidden' ? problemMessage({ code: 'post_hidden' }) : undefined
})
</script>

<template>
  <PostUnavailable v-if="isGone || isWithheld" :withheld="isWithheld" />
  <EmptyState
    v-else-if="refusal"
    :icon="lockClosedOutline"
    :title="t('cannotEdit')"
    :hint="refusal"
  />
  <slot v-else-if="detail" :post="detail" />
  <ErrorState v-else-if="query.error.value" :error="query.error.value" @retry="query.refetch()" />
  <SkeletonRows v-else />
</template>
