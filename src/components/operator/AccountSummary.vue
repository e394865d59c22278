<script setup lang="ts">
import dayjs from 'dayjs'
import { computed } from 'vue'
import type { Account } from '#contract/schemas/moderation'
import { authorName } from '@/utils/format/names'
import { formatAge } from '@/utils/format/time'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/review'
import AppBadge from '../base/AppBadge.vue'

const DAYS_AS_NEW = 7

const { account } = defineProps<{ account: Account }>()
const isNew = computed(() => dayjs().diff(account.joinedAt, 'day') < DAYS_AS_NEW)
</script>

<template>
  <span class="account">
    <span class="name">{{ authorName(account) }}</span>
    <AppBadge v-if="account.isOperator">{{ common('operator') }}</AppBadge>
    <AppBadge v-else-if="account.isSuspended" tone="danger">{{ t('suspended') }}</AppBadge>
    <AppBadge v-else-if="isNew" tone="warning">{{ t('newAccount') }}</AppBadge>
    <span class="detail">{{ t('joined', { age: formatAge(account.joinedAt) }) }}</span>
  </span>
</template>

<style scoped lang="scss">
.account {
  display: flex;
  flex-wrap: wrap;
  gap: 0 6px;
  align-items: center;
  min-width: 0;
}

.name {
  font-weight: 600;
}
</style>
