<script setup lang="ts" generic="Value extends string">
defineProps<{ label: string; options: readonly { value: Value; label: string }[] }>()
const model = defineModel<Value>({ required: true })
</script>

<template>
  <div class="segments" role="group" :aria-label="label">
    <button
      v-for="option in options"
      :key="option.value"
      type="button"
      class="pressable"
      :aria-pressed="option.value === model"
      @click="model = option.value"
    >
      {{ option.label }}
    </button>
  </div>
</template>

<style scoped lang="scss">
.segments {
  display: flex;
  box-shadow: inset 0 -1px var(--color-line);
}

button {
  flex: 1;
  min-height: var(--target);
  padding: 4px 8px;
  border-bottom: 2px solid transparent;
  color: var(--color-muted);
  font-size: var(--text-label);
  font-weight: 500;

  &[aria-pressed='true'] {
    border-color: var(--color-text);
    color: var(--color-text);
    font-weight: 700;
  }
}
</style>
