<script setup lang="ts">
import { createOutline, searchOutline } from 'ionicons/icons'
import { computed } from 'vue'
import { parseQuery } from '#contract/search'
import { t } from '@/utils/i18n/messages/search'
import { routeTo } from '@/utils/routes'
import AppButton from '../base/AppButton.vue'
import EmptyState from '../base/EmptyState.vue'

const { query } = defineProps<{ query: string; canWiden: boolean }>()
defineEmits<{ widen: []; ask: [] }>()

const title = computed(() => {
  const { words, hashtags } = parseQuery(query)
  return [...hashtags, ...words].join(' ')
})
</script>

<template>
  <EmptyState :icon="searchOutline" :title="t('nothing', { query })" :hint="t('nothingHint')">
    <div class="stack actions">
      <AppButton
        small
        :icon="createOutline"
        :to="routeTo('compose', {}, { title })"
        @click="$emit('ask')"
      >
        {{ t('ask') }}
      </AppButton>
      <AppButton v-if="canWiden" small variant="text" @click="$emit('widen')">{{
        t('widen')
      }}</AppButton>
    </div>
  </EmptyState>
</template>

<style scoped lang="scss">
.actions {
  --gap: 4px;
}
</style>
