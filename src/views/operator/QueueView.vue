<script setup lang="ts">
import { shieldCheckmarkOutline } from 'ionicons/icons'
import { useTemplateRef } from 'vue'
import { useQueue } from '@/api/operator'
import AppPage from '@/components/base/AppPage.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import PagedList from '@/components/base/PagedList.vue'
import QueueCard from '@/components/operator/QueueCard.vue'
import SuspensionModal from '@/components/operator/SuspensionModal.vue'
import { useReloadOnEnter } from '@/components/operator/useReloadOnEnter'
import { t as operator } from '@/utils/i18n/messages/operator'
import { t } from '@/utils/i18n/messages/review'

const list = useQueue()
const suspension = useTemplateRef('suspension')
useReloadOnEnter()
</script>

<template>
  <AppPage :title="operator('queue')" back-to="operator" padded>
    <PagedList :list spaced>
      <template #default="{ item }">
        <QueueCard :item @suspend="suspension?.open($event)" />
      </template>
      <template #empty>
        <EmptyState :icon="shieldCheckmarkOutline" :title="t('empty')" :hint="t('emptyHint')" />
      </template>
    </PagedList>
    <SuspensionModal ref="suspension" />
  </AppPage>
</template>
