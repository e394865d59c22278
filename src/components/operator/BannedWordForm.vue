<script setup lang="ts">
import { ref } from 'vue'
import { TEXT_LIMITS } from '#contract/limits'
import { checkText, cleanLine } from '#contract/text'
import { banWord } from '@/api/operator'
import { t } from '@/utils/i18n/messages/operator'
import { useForm } from '../base/useForm'
import AppButton from '../base/AppButton.vue'
import TextField from '../base/TextField.vue'

/** The field is empty again after each word, which is no mistake until the next attempt. */
const showsErrors = ref(false)

const form = useForm(
  { word: '' },
  { word: (word) => checkText(cleanLine(word), TEXT_LIMITS.bannedWord) },
  async (values) => {
    const { word } = values
    await banWord(word)
    showsErrors.value = false
    if (values.word === word) values.word = ''
  },
)

function submit() {
  showsErrors.value = true
  return form.submit()
}
</script>

<template>
  <form novalidate @submit.prevent="submit">
    <TextField
      v-model="form.values.word"
      :label="t('words.label')"
      :hint="t('words.hint')"
      :error="showsErrors ? (form.errorAt('word') ?? form.failure) : undefined"
      autocomplete="off"
      autocapitalize="off"
      enterkeyhint="done"
    >
      <template #end>
        <AppButton type="submit" variant="text" small :busy="form.isBusy">
          {{ t('words.add') }}
        </AppButton>
      </template>
    </TextField>
  </form>
</template>

<style scoped lang="scss">
form {
  padding: 8px var(--gutter) var(--gutter);
  border-bottom: var(--hairline);
}
</style>
