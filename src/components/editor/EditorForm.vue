<script setup lang="ts">
import { trashOutline } from 'ionicons/icons'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/guideEditing'
import AppForm from '../base/AppForm.vue'
import AppButton from '../base/AppButton.vue'
import AppNotice from '../base/AppNotice.vue'
import type { Editor } from './useEditor'

defineProps<{ editor: Editor }>()
</script>

<template>
  <div class="stack">
    <AppNotice v-if="editor.isResumed" tone="accent">
      <div class="resumed">
        {{ t('resumed') }}
        <AppButton variant="text" small @click="editor.startOver">{{ t('startOver') }}</AppButton>
      </div>
    </AppNotice>
    <AppForm :form="editor.form" :action="common('save')"><slot /></AppForm>
    <AppButton
      v-if="editor.remove"
      class="remove"
      variant="text"
      :icon="trashOutline"
      @click="editor.remove"
    >
      {{ common('delete') }}
    </AppButton>
  </div>
</template>

<style scoped lang="scss">
.resumed {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  margin-block: -8px;
}

button.remove {
  color: var(--color-danger);
}
</style>
