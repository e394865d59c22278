<script setup lang="ts">
import { useId } from 'vue'

defineProps<{ error?: string }>()
const model = defineModel<boolean>({ required: true })
const errorId = useId()
</script>

<template>
  <div>
    <label>
      <input
        v-model="model"
        type="checkbox"
        :aria-invalid="Boolean(error)"
        :aria-describedby="error && errorId"
      />
      <span><slot /></span>
    </label>
    <p v-if="error" :id="errorId" role="alert">{{ error }}</p>
  </div>
</template>

<style scoped lang="scss">
label {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: var(--target);
  font-size: var(--text-label);
  cursor: pointer;
}

input {
  flex: none;
  width: 22px;
  height: 22px;
  outline-offset: 2px;
  accent-color: var(--color-accent);
}

p {
  padding-inline-start: 32px;
  color: var(--color-danger);
  font-size: var(--text-detail);
}
</style>
