<script setup lang="ts">
import AppPage from '@/components/base/AppPage.vue'

defineProps<{ id: string }>()
</script>

<template>
  <AppPage title="Article" />
</template>
