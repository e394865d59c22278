<script setup lang="ts">
import { computed, useTemplateRef } from 'vue'
import { cleanText, countChars } from '#contract/text'
import FormField from './FormField.vue'
import TextInput from './TextInput.vue'

defineOptions({ inheritAttrs: false })

const props = defineProps<{
  label: string
  hint?: string
  error?: string
  /** Shows an `n/max` counter. Typing is never cut off; the error says what is wrong. */
  max?: number
  class?: unknown
}>()
const model = defineModel<string>({ required: true })
const input = useTemplateRef('input')

const counter = computed(
  () =>
    props.max &&
    `${countChars(cleanText(model.value)).toLocaleString()}/${props.max.toLocaleString()}`,
)

defineExpose({ focus: () => input.value?.focus() })
</script>

<template>
  <FormField v-slot="{ control }" :class="props.class" :label :hint :error :counter="counter || ''">
    <TextInput ref="input" v-model="model" v-bind="{ ...control, ...$attrs }" />
    <slot name="end" />
  </FormField>
</template>
