<script setup lang="ts">
/** Without `progress` it spins. */
defineProps<{ label: string; progress?: number }>()
</script>

<template>
  <svg
    class="ring"
    :class="{ spinning: progress === undefined }"
    viewBox="0 0 32 32"
    role="progressbar"
    :aria-label="label"
    :aria-valuenow="progress === undefined ? undefined : Math.round(progress * 100)"
  >
    <circle cx="16" cy="16" r="13" opacity="0.3" />
    <circle cx="16" cy="16" r="13" pathLength="1" :stroke-dasharray="`${progress ?? 0.25} 1`" />
  </svg>
</template>

<style scoped lang="scss">
.ring {
  width: 30px;
  height: 30px;
  rotate: -90deg;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-width: 3;
}

circle {
  transition: stroke-dasharray 0.2s linear;
}

.spinning {
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    rotate: 270deg;
  }
}
</style>
