<script setup lang="ts">
import { ref } from 'vue'
import { currentScope, scopeName, setScope } from '@/api/scope'
import AppButton from '@/components/base/AppButton.vue'
import AppPage from '@/components/base/AppPage.vue'
import { useGoBack } from '@/components/base/useGoBack'
import PlaceList from '@/components/place/PlaceList.vue'
import PlaceSearchField from '@/components/place/PlaceSearchField.vue'
import { t } from '@/utils/i18n/messages/places'

const query = ref('')
const scopeAtStart = currentScope.value
const goBack = useGoBack()
</script>

<template>
  <AppPage :title="t('title')" plain>
    <template #toolbar><PlaceSearchField v-model="query" cities /></template>
    <PlaceList
      :query
      :selected="currentScope"
      all-countries
      cities
      @select="setScope"
      @done="goBack"
    />
    <template v-if="currentScope !== scopeAtStart" #footer>
      <AppButton block @click="goBack">{{
        t('viewPlace', { place: scopeName(currentScope) })
      }}</AppButton>
    </template>
  </AppPage>
</template>
