<script setup lang="ts">
import { computed, useId } from 'vue'

const props = defineProps<{ label: string; hint?: string; error?: string; counter?: string }>()

const id = useId()
const control = computed(() => ({
  id,
  'aria-invalid': Boolean(props.error),
  'aria-describedby': `${id}-note`,
}))
</script>

<template>
  <div class="form-field">
    <div class="top">
      <label :for="id">{{ label }}</label>
      <span v-if="counter" class="detail" :class="{ error }">{{ counter }}</span>
    </div>
    <div class="box" :class="{ invalid: error }"><slot :control /></div>
    <p v-if="error" :id="`${id}-note`" class="detail error" role="alert">{{ error }}</p>
    <p v-else-if="hint" :id="`${id}-note`" class="detail">{{ hint }}</p>
  </div>
</template>

<style scoped lang="scss">
.form-field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.top {
  display: flex;
  gap: 8px;
  align-items: baseline;
  justify-content: space-between;
}

label {
  font-size: var(--text-secondary);
  font-weight: 600;
}

.box {
  --input-padding: 12px 14px;

  display: flex;
  align-items: center;
  min-height: 50px;
  border: 1px solid color-mix(in srgb, var(--color-line-strong) 55%, transparent);
  border-radius: var(--radius-control);
  background: var(--color-surface);

  &:focus-within {
    border-color: var(--color-accent);
    box-shadow: 0 0 0 1px var(--color-accent);
  }

  > :deep(:first-child) {
    flex: 1;
    min-width: 0;
  }
}

.box.invalid {
  border-color: var(--color-danger);

  &:focus-within {
    box-shadow: 0 0 0 1px var(--color-danger);
  }
}
</style>
