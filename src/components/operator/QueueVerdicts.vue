<script setup lang="ts">
import { ref } from 'vue'
import type { QueueItem } from '#contract/schemas/moderation'
import { sendVerdict } from '@/api/moderation'
import { common } from '@/utils/i18n/messages/common'
import { t as moderation } from '@/utils/i18n/messages/moderation'
import { t } from '@/utils/i18n/messages/review'
import AppButton from '../base/AppButton.vue'
import { perform } from '../base/perform'
import { confirmAndRemove, restore } from '../moderation/verdicts'

const { item } = defineProps<{ item: QueueItem }>()
const isBusy = ref(false)

/** The verdict that an item already has closes its reports and changes nothing else. */
function closeReports() {
  const verdict = item.status === 'deleted' ? 'deleted' : 'visible'
  return perform(() => sendVerdict(item, verdict), t('closed'))
}

async function run(verdict: (item: QueueItem) => Promise<unknown>) {
  isBusy.value = true
  await verdict(item)
  isBusy.value = false
}
</script>

<template>
  <div class="verdicts">
    <AppButton v-if="item.status === 'hidden'" small :disabled="isBusy" @click="run(restore)">
      {{ moderation('restore') }}
    </AppButton>
    <AppButton v-else variant="secondary" small :disabled="isBusy" @click="run(closeReports)">
      {{ t(item.status === 'deleted' ? 'close' : 'keep') }}
    </AppButton>
    <AppButton
      v-if="item.status !== 'deleted'"
      class="remove"
      variant="secondary"
      small
      :disabled="isBusy"
      @click="run(confirmAndRemove)"
    >
      {{ common('delete') }}
    </AppButton>
  </div>
</template>

<style scoped lang="scss">
.verdicts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  > * {
    flex: 1 1 6rem;
  }

  .remove {
    background: var(--color-danger-soft);
    color: var(--color-danger);
  }
}
</style>
