<script setup lang="ts">
import { searchOutline } from 'ionicons/icons'
import { common } from '@/utils/i18n/messages/common'
import { routeTo } from '@/utils/routes'
import IconButton from '../base/IconButton.vue'
import NotificationBell from '../notification/NotificationBell.vue'
</script>

<template>
  <IconButton :icon="searchOutline" :label="common('search')" :to="routeTo('search')" />
  <NotificationBell />
</template>
