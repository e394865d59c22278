<script setup lang="ts">
import { alertCircleOutline, cloudOfflineOutline } from 'ionicons/icons'
import { computed } from 'vue'
import { errorMessage, hasCode } from '@/api/errors'
import { common } from '@/utils/i18n/messages/common'
import AppButton from './AppButton.vue'
import EmptyState from './EmptyState.vue'

const { error } = defineProps<{ error: unknown }>()
defineEmits<{ retry: [] }>()

const state = computed(() =>
  hasCode(error, 'offline')
    ? { icon: cloudOfflineOutline, title: common('offline'), hint: common('offlineHint') }
    : { icon: alertCircleOutline, title: common('loadFailed'), hint: errorMessage(error) },
)
</script>

<template>
  <EmptyState v-bind="state" role="status">
    <AppButton variant="outline" small @click="$emit('retry')">{{ common('retry') }}</AppButton>
  </EmptyState>
</template>
