<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { alertCircle, cloudOfflineOutline, globeOutline } from 'ionicons/icons'
import { computed, ref } from 'vue'
import { COMPILED_ON } from '#content/articles/catalog'
import { TRAVEL_SAFETY_URL } from '#content/emergency/numbers'
import { EMERGENCY_TEXTS } from '#content/emergency/texts'
import { NOTICES } from '#content/notices'
import { headlineTitle, helpsInEmergency } from '#contract/articles'
import { useArticleHeadlines } from '@/api/articleHeadlines'
import { countryName } from '@/api/places'
import { currentScope } from '@/api/scope'
import { TOPIC_ICONS } from '@/components/article/topicIcons'
import AppNotice from '@/components/base/AppNotice.vue'
import AppPage from '@/components/base/AppPage.vue'
import ListRow from '@/components/base/ListRow.vue'
import ListSection from '@/components/base/ListSection.vue'
import ConsularHelp from '@/components/emergency/ConsularHelp.vue'
import EmergencyCountry from '@/components/emergency/EmergencyCountry.vue'
import { formatDate } from '@/utils/format/time'
import { language } from '@/utils/i18n'
import { t } from '@/utils/i18n/messages/emergency'
import { routeTo } from '@/utils/routes'

const words = computed(() => EMERGENCY_TEXTS[language.value])

/** Where the traveller is, which need not be the country that they browse. */
const countryCode = ref(currentScope.value.countryCode)

const { headlines } = useArticleHeadlines()
const guides = computed(() =>
  headlines.value
    .filter(helpsInEmergency)
    .filter((guide) => !countryCode.value || guide.countryCode === countryCode.value),
)
</script>

<template>
  <AppPage :title="words.title" padded>
    <div class="stack emergency">
      <p class="detail offline">
        <IonIcon :icon="cloudOfflineOutline" aria-hidden="true" />
        {{ t('worksOffline') }}
      </p>
      <EmergencyCountry v-model="countryCode" />
      <ConsularHelp />
      <AppNotice tone="danger" :icon="alertCircle">{{ NOTICES[language].emergency }}</AppNotice>
      <ListSection :title="words.related" :note="`${words.compiledOn} ${formatDate(COMPILED_ON)}`">
        <ListRow
          v-for="guide in guides"
          :key="guide.id"
          :icon="TOPIC_ICONS[guide.topic]"
          :label="headlineTitle(guide, language)"
          :hint="countryCode ? undefined : countryName(guide.countryCode)"
          :to="routeTo('article', { id: guide.id })"
        />
        <ListRow
          :icon="globeOutline"
          :label="words.travelSafety"
          :href="TRAVEL_SAFETY_URL"
          target="_blank"
          rel="noreferrer"
        />
      </ListSection>
    </div>
  </AppPage>
</template>

<style scoped lang="scss">
.emergency {
  --gap: 12px;
}

.offline {
  display: flex;
  gap: 6px;
  align-items: center;
  margin-bottom: -8px;
}
</style>
