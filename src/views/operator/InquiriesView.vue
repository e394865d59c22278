<script setup lang="ts">
import { mailOpenOutline } from 'ionicons/icons'
import { useInquiries } from '@/api/operator'
import AppPage from '@/components/base/AppPage.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import PagedList from '@/components/base/PagedList.vue'
import InquiryRow from '@/components/operator/InquiryRow.vue'
import { useReloadOnEnter } from '@/components/operator/useReloadOnEnter'
import { t } from '@/utils/i18n/messages/operator'

const list = useInquiries()
useReloadOnEnter()
</script>

<template>
  <AppPage :title="t('inquiries')" back-to="operator" plain>
    <PagedList :list>
      <template #default="{ item }"><InquiryRow :inquiry="item" /></template>
      <template #empty>
        <EmptyState
          :icon="mailOpenOutline"
          :title="t('noInquiries')"
          :hint="t('noInquiriesHint')"
        />
      </template>
    </PagedList>
  </AppPage>
</template>
