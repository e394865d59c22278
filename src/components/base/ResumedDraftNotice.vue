<script setup lang="ts">
import { t } from '@/utils/i18n/messages/drafts'
import AppButton from './AppButton.vue'
import { confirmAction } from './feedback'

defineProps<{ editing?: boolean }>()
const emit = defineEmits<{ discard: [] }>()

async function confirmDiscard() {
  const question = { title: t('discardQuestion'), confirmLabel: t('discard'), destructive: true }
  if (await confirmAction(question)) emit('discard')
}
</script>

<template>
  <div class="resumed">
    <p>{{ t('resumed') }}</p>
    <AppButton variant="text" small @click="confirmDiscard">
      {{ t(editing ? 'undoChanges' : 'startOver') }}
    </AppButton>
  </div>
</template>

<style scoped lang="scss">
.resumed {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding-inline: 14px 2px;
  border-radius: var(--radius-control);
  background: var(--color-accent-soft);
  font-size: var(--text-secondary);
}
</style>
