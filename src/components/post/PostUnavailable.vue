<script setup lang="ts">
import { documentOutline, eyeOffOutline } from 'ionicons/icons'
import { computed } from 'vue'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/post'
import { routeTo } from '@/utils/routes'
import AppButton from '../base/AppButton.vue'
import EmptyState from '../base/EmptyState.vue'

const { withheld } = defineProps<{ withheld?: boolean }>()

const state = computed(() =>
  withheld
    ? { icon: eyeOffOutline, title: common('hidden'), hint: t('withheldHint') }
    : { icon: documentOutline, title: t('gone'), hint: t('goneHint') },
)
</script>

<template>
  <EmptyState v-bind="state">
    <AppButton variant="outline" small :to="routeTo('boards')">{{ t('toBoards') }}</AppButton>
  </EmptyState>
</template>
