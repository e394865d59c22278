<script setup lang="ts">
import AppPage from '@/components/base/AppPage.vue'
</script>

<template>
  <AppPage title="Log" />
</template>
