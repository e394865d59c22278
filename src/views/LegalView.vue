<script setup lang="ts">
import AppPage from '@/components/base/AppPage.vue'

defineProps<{ page: string }>()
</script>

<template>
  <AppPage title="Legal" />
</template>
