<script setup lang="ts">
import { RouterLink } from 'vue-router'
import type { InboxInquiry } from '#contract/schemas/moderation'
import { authorName } from '@/utils/format/names'
import { formatAge } from '@/utils/format/time'
import { t } from '@/utils/i18n/messages/operator'
import { postRoute } from '@/utils/routes'
import AppBadge from '../base/AppBadge.vue'

defineProps<{ inquiry: InboxInquiry }>()
</script>

<template>
  <RouterLink class="inquiry stack pressable" :to="postRoute(inquiry)">
    <p class="detail">
      <AppBadge v-if="inquiry.isAnswered" tone="neutral">{{ t('answered') }}</AppBadge>
      <AppBadge v-else tone="warning">{{ t('awaitingAnswer') }}</AppBadge>
      {{ authorName(inquiry.author) }} · {{ formatAge(inquiry.createdAt) }}
    </p>
    <strong>{{ inquiry.title }}</strong>
    <p class="excerpt clamp">{{ inquiry.body }}</p>
  </RouterLink>
</template>

<style scoped lang="scss">
.inquiry {
  --gap: 3px;
  --lines: 2;

  padding: 14px var(--gutter);
  color: var(--color-text);
}

.badge {
  margin-inline-end: 4px;
}

strong {
  font-weight: 600;
}

.excerpt {
  color: var(--color-muted);
  font-size: var(--text-secondary);
}
</style>
