<script setup lang="ts">
import { computed, ref } from 'vue'
import { REPORTS_TO_HIDE } from '#contract/limits'
import type { OpenReport } from '#contract/schemas/moderation'
import { t as moderation } from '@/utils/i18n/messages/moderation'
import { t } from '@/utils/i18n/messages/review'
import AppButton from '../base/AppButton.vue'
import AccountSummary from './AccountSummary.vue'

const { reports } = defineProps<{ reports: OpenReport[] }>()
const isWhole = ref(false)
const shown = computed(() => (isWhole.value ? reports : reports.slice(0, REPORTS_TO_HIDE)))
</script>

<template>
  <div>
    <ul>
      <li v-for="{ reporter, reason } in shown" :key="reporter.id">
        <AccountSummary :account="reporter" />
        <span class="reason">{{ moderation(`reasons.${reason}`) }}</span>
      </li>
    </ul>
    <AppButton
      v-if="shown.length < reports.length"
      variant="text"
      small
      block
      @click="isWhole = true"
    >
      {{ t('showAll') }}
    </AppButton>
  </div>
</template>

<style scoped lang="scss">
li {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  align-items: center;
  justify-content: space-between;
  padding-block: 4px;
  font-size: var(--text-secondary);
}

.reason {
  margin-inline-start: auto;
  font-size: var(--text-detail);
}
</style>
