<script setup lang="ts">
import { ref, watch } from 'vue'
import type { Place } from '@/api/scope'
import { t } from '@/utils/i18n/messages/places'
import AppModal from '../base/AppModal.vue'
import PlaceList from './PlaceList.vue'
import PlaceSearchField from './PlaceSearchField.vue'

defineProps<{ selected: Place; cities?: boolean }>()
defineEmits<{ select: [place: Place] }>()
const isOpen = defineModel<boolean>('open', { required: true })

const query = ref('')
watch(isOpen, (open) => open && (query.value = ''))
</script>

<template>
  <AppModal v-model:open="isOpen" :title="t('title')">
    <template #toolbar><PlaceSearchField v-model="query" :cities /></template>
    <PlaceList :query :selected :cities @select="$emit('select', $event)" @done="isOpen = false" />
  </AppModal>
</template>
