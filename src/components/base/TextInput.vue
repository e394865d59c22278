<script setup lang="ts">
import { ref, useTemplateRef, watch } from 'vue'

defineOptions({ inheritAttrs: false })

const { onEnter = undefined, class: rootClass = undefined } = defineProps<{
  /** Grows with its text, from `--min-lines` to `--max-lines`. */
  multiline?: boolean
  /** Called once per Enter, also when that Enter finishes a Korean syllable. */
  onEnter?: () => unknown
  class?: unknown
}>()

// Vue's own v-model holds back the syllable being composed, so counters and Send would miss it.
const model = defineModel<string>({ required: true })
const control = useTemplateRef<HTMLInputElement | HTMLTextAreaElement>('control')

const isComposing = ref(false)
let isEnterPending = false
let isReplacingText = false

function onInput() {
  if (control.value && !isReplacingText) model.value = control.value.value
}

// Some keyboards send a second Enter once the syllable is done, and some do not.
function onEnterDown(event: KeyboardEvent) {
  if (!onEnter) return
  isEnterPending = event.isComposing
  if (isEnterPending) return
  event.preventDefault()
  onEnter()
}

function onEnterUp() {
  if (isEnterPending) onEnter?.()
  isEnterPending = false
}

// A keyboard puts its unfinished syllable back into replaced text, unless focus leaves first.
watch(model, (text) => {
  const element = control.value
  if (!element || !isComposing.value || element.value === text) return
  isReplacingText = true
  element.blur()
  element.value = text
  element.focus()
  isReplacingText = false
})

defineExpose({ focus: () => control.value?.focus(), blur: () => control.value?.blur() })
</script>

<template>
  <span
    class="text-input"
    :class="[rootClass, { multiline }]"
    :data-text="multiline ? model : null"
  >
    <component
      :is="multiline ? 'textarea' : 'input'"
      ref="control"
      class="control"
      :rows="multiline ? 1 : undefined"
      v-bind="$attrs"
      :value="model"
      @input="onInput"
      @compositionstart="isComposing = true"
      @compositionend="isComposing = false"
      @keydown.enter="onEnterDown"
      @keyup.enter="onEnterUp"
    />
  </span>
</template>

<style scoped lang="scss">
.text-input {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  min-width: 0;
  line-height: 1.5;
}

.control,
.multiline::after {
  grid-area: 1 / 1;
  width: 100%;
  padding: var(--input-padding, 10px 0);
  outline: none;
  resize: none;
}

.control::-webkit-search-cancel-button {
  display: none;
}

// An unseen copy of the text gives the textarea its height.
.multiline::after {
  content: attr(data-text) ' ';
  box-sizing: content-box;
  overflow: hidden;
  width: auto;
  min-height: calc(var(--min-lines, 1) * 1.5em);
  max-height: calc(var(--max-lines, 9999) * 1.5em);
  visibility: hidden;
  white-space: pre-wrap;
}

textarea {
  word-break: inherit;
  overflow-wrap: inherit;
}
</style>
