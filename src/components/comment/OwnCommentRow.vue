<script setup lang="ts">
import { RouterLink } from 'vue-router'
import type { OwnComment } from '#contract/schemas/comments'
import { formatAge } from '@/utils/format/time'
import { t } from '@/utils/i18n/messages/comments'
import { routeTo } from '@/utils/routes'
import AppBadge from '../base/AppBadge.vue'

defineProps<{ comment: OwnComment }>()
</script>

<template>
  <RouterLink
    class="own-comment pressable"
    :to="routeTo('post', { id: comment.postId }, { comment: comment.id })"
  >
    <AppBadge v-if="comment.status === 'hidden'" tone="warning">{{ t('hidden') }}</AppBadge>
    <p class="body clamp">{{ comment.body }}</p>
    <p class="detail origin">
      <span class="clamp">{{ comment.postTitle }}</span>
      <span class="age">{{ formatAge(comment.createdAt) }}</span>
    </p>
  </RouterLink>
</template>

<style scoped lang="scss">
.own-comment {
  display: block;
  padding: 14px var(--gutter);
  color: var(--color-text);
}

.body {
  --lines: 3;
}

.origin {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  margin-top: 6px;
}

.age {
  flex: none;
}
</style>
