<script setup lang="ts">
import { compassOutline } from 'ionicons/icons'
import AppButton from '@/components/base/AppButton.vue'
import AppPage from '@/components/base/AppPage.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/shell'
import { routeTo } from '@/utils/routes'
</script>

<template>
  <AppPage :title="common('appName')" plain>
    <EmptyState :icon="compassOutline" :title="t('notFound')" :hint="t('notFoundHint')">
      <AppButton variant="outline" small :to="routeTo('home')">{{ t('goHome') }}</AppButton>
    </EmptyState>
  </AppPage>
</template>
