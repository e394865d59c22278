<script setup lang="ts">
import { common } from '@/utils/i18n/messages/common'

const { rows = 5 } = defineProps<{ rows?: number }>()
</script>

<template>
  <div class="skeleton" role="progressbar" :aria-label="common('loading')">
    <div v-for="row in rows" :key="row" class="row"><i /><i /><i /></div>
  </div>
</template>

<style scoped lang="scss">
.skeleton {
  animation: pulse 0.9s ease-in-out infinite alternate;
}

.row {
  display: grid;
  gap: 12px;
  padding: 20px var(--gutter);

  & + & {
    border-top: var(--hairline);
  }
}

i {
  width: 28%;
  height: 12px;
  border-radius: 6px;
  background: var(--color-line);

  &:nth-child(2) {
    width: 82%;
    height: 16px;
  }

  &:nth-child(3) {
    width: 56%;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
</style>
