<script setup lang="ts">
import { computed } from 'vue'
import type { LogEntry } from '#contract/schemas/operatorLog'
import { authorName } from '@/utils/format/names'
import { formatDateTime } from '@/utils/format/time'
import { t } from '@/utils/i18n/messages/operatorLog'
import { routeTo } from '@/utils/routes'
import ListRow from '../base/ListRow.vue'

const { entry } = defineProps<{ entry: LogEntry }>()

const label = computed(() =>
  [t(`actions.${entry.action}`), entry.member && authorName(entry.member)]
    .filter(Boolean)
    .join(' · '),
)
const hint = computed(() => {
  const name = entry.operator ? authorName(entry.operator) : t('commandLine')
  const stamp = `${t('by', { name })} · ${formatDateTime(entry.createdAt)}`
  return entry.subject ? `“${entry.subject.replaceAll('\n', ' ')}”\n${stamp}` : stamp
})
</script>

<template>
  <ListRow
    class="log-row"
    :label
    :hint
    :to="entry.postId ? routeTo('post', { id: entry.postId }) : undefined"
  />
</template>

<style scoped lang="scss">
.log-row {
  white-space: pre-line;
}
</style>
