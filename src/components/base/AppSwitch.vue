<script setup lang="ts">
defineProps<{ label: string }>()
const model = defineModel<boolean>({ required: true })
</script>

<template>
  <button
    type="button"
    role="switch"
    :aria-label="label"
    :aria-checked="model"
    @click="model = !model"
  >
    <span class="track" />
  </button>
</template>

<style scoped lang="scss">
button {
  flex: none;
  height: var(--target);

  &:disabled,
  &:active {
    opacity: 0.55;
  }
}

.track {
  display: block;
  width: 50px;
  padding: 3px;
  border-radius: var(--radius-pill);
  background: var(--color-line-strong);
  transition: background 0.15s;

  &::after {
    content: '';
    display: block;
    width: 24px;
    height: 24px;
    border-radius: 50%;
    background: var(--color-surface);
    transition: translate 0.15s;
  }
}

[aria-checked='true'] .track {
  background: var(--color-accent);

  &::after {
    translate: 20px;
  }
}
</style>
