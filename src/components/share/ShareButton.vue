<script setup lang="ts">
import { linkOutline, paperPlaneOutline, shareOutline } from 'ionicons/icons'
import { computed, ref } from 'vue'
import { useConfig } from '@/api/config'
import { serverUrl } from '@/api/serverUrl'
import { canShare, copyText, shareLink } from '@/utils/device/share'
import { t } from '@/utils/i18n/messages/share'
import AppModal from '../base/AppModal.vue'
import { showActions, showToast } from '../base/feedback'
import IconButton from '../base/IconButton.vue'
import TextField from '../base/TextField.vue'

defineOptions({ inheritAttrs: false })

const { kind, id, title } = defineProps<{ kind: 'post' | 'benefit'; id: string; title: string }>()

const config = useConfig()
const isCopyingByHand = ref(false)

/** The server's own page, which reads without the app. */
const url = computed(() => {
  const path = `/${kind === 'post' ? 'p' : 'b'}/${id}`
  return new URL(serverUrl(config.value.publicUrl + path), location.href).href
})

async function copy() {
  if (await copyText(url.value)) await showToast(t('copied'))
  else isCopyingByHand.value = true
}

async function send() {
  if ((await shareLink({ title, text: title, url: url.value })) === 'unavailable') await copy()
}

function offer() {
  const sending = { label: t('send'), icon: paperPlaneOutline, run: send }
  const copying = { label: t('copy'), icon: linkOutline, run: copy }
  return showActions(canShare ? [sending, copying] : [copying], t('share'))
}

const selectAll = (event: FocusEvent) => (event.target as HTMLInputElement).select()
</script>

<template>
  <IconButton v-bind="$attrs" :icon="shareOutline" :label="t('share')" @click="offer" />
  <AppModal v-model:open="isCopyingByHand" :title="t('copy')">
    <div class="by-hand">
      <TextField
        :model-value="url"
        :label="t('link')"
        :hint="t('copyByHand')"
        readonly
        @focus="selectAll"
      />
    </div>
  </AppModal>
</template>

<style scoped lang="scss">
.by-hand {
  padding: var(--gutter);
}
</style>
