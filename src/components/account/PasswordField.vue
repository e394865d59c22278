<script setup lang="ts">
import { eyeOffOutline, eyeOutline } from 'ionicons/icons'
import { ref } from 'vue'
import { TEXT_LIMITS } from '#contract/limits'
import { t } from '@/utils/i18n/messages/signIn'
import IconButton from '../base/IconButton.vue'
import TextField from '../base/TextField.vue'

defineProps<{ label: string; isNew?: boolean }>()
const model = defineModel<string>({ required: true })
const isShown = ref(false)
</script>

<template>
  <TextField
    v-model="model"
    :label
    :hint="isNew ? t('passwordHint', { min: TEXT_LIMITS.password.min }) : undefined"
    :type="isShown ? 'text' : 'password'"
    name="password"
    :autocomplete="isNew ? 'new-password' : 'current-password'"
    autocapitalize="none"
    spellcheck="false"
  >
    <template #end>
      <IconButton
        class="reveal"
        :icon="isShown ? eyeOffOutline : eyeOutline"
        :label="t(isShown ? 'hideTyped' : 'showTyped')"
        @click="isShown = !isShown"
      />
    </template>
  </TextField>
</template>

<style scoped lang="scss">
.reveal {
  margin-inline-end: 2px;
  color: var(--color-muted);
  font-size: 20px;
}
</style>
