<script setup lang="ts">
import { RouterLink, type RouteLocationRaw } from 'vue-router'

defineProps<{ to?: RouteLocationRaw; href?: string; disabled?: boolean }>()
</script>

<template>
  <RouterLink v-if="to && !disabled" class="pressable" :to><slot /></RouterLink>
  <a v-else-if="href && !disabled" class="pressable" :href><slot /></a>
  <button v-else class="pressable" type="button" :disabled><slot /></button>
</template>
