<script setup lang="ts">
import { countryName } from '@/api/places'
import { t } from '@/utils/i18n/messages/guides'
import AppBadge from '../base/AppBadge.vue'
import MarkdownText from './MarkdownText.vue'

defineProps<{ countryCode: string | null; title: string; body: string; byline?: string }>()
</script>

<template>
  <article class="stack">
    <header class="stack">
      <p class="detail">
        <AppBadge>{{ t('guide') }}</AppBadge>
        {{ countryCode && countryName(countryCode) }}
      </p>
      <h1>{{ title }}</h1>
      <p v-if="byline" class="detail">{{ byline }}</p>
    </header>
    <MarkdownText :source="body" />
  </article>
</template>

<style scoped lang="scss">
header {
  --gap: 6px;
}

h1 {
  font-size: var(--text-heading);
}

.badge {
  margin-inline-end: 4px;
}
</style>
