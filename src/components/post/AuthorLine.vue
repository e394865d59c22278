<script setup lang="ts">
import type { Author } from '#contract/schemas/users'
import { authorName } from '@/utils/format/names'
import { formatAge, formatDateTime } from '@/utils/format/time'
import { common } from '@/utils/i18n/messages/common'
import AppBadge from '../base/AppBadge.vue'
import UserAvatar from '../base/UserAvatar.vue'

defineProps<{ author: Author | null; writtenAt: string; note?: string }>()
</script>

<template>
  <div class="author-line">
    <UserAvatar :user="author" :size="28" />
    <p class="detail">
      <span class="name">{{ authorName(author) }}</span>
      <AppBadge v-if="author?.isOperator">{{ common('operator') }}</AppBadge>
      <slot />
      <span>
        <time :datetime="writtenAt" :title="formatDateTime(writtenAt)">
          {{ formatAge(writtenAt) }}
        </time>
        <template v-if="note"> · {{ note }}</template>
      </span>
    </p>
  </div>
</template>

<style scoped lang="scss">
.author-line {
  display: flex;
  gap: 8px;
  align-items: center;
  min-width: 0;
}

p {
  display: flex;
  flex-wrap: wrap;
  gap: 0 6px;
  align-items: center;
  min-width: 0;
}

.name {
  color: var(--color-text);
  font-size: var(--text-secondary);
  font-weight: 600;
}
</style>
