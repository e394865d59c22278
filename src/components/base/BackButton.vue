<script setup lang="ts">
import { chevronBack } from 'ionicons/icons'
import { common } from '@/utils/i18n/messages/common'
import IconButton from './IconButton.vue'
</script>

<template>
  <IconButton :icon="chevronBack" :label="common('back')" />
</template>
