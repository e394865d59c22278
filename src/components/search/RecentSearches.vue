<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { close, searchOutline, timeOutline } from 'ionicons/icons'
import { t } from '@/utils/i18n/messages/search'
import AppButton from '../base/AppButton.vue'
import AppPressable from '../base/AppPressable.vue'
import EmptyState from '../base/EmptyState.vue'
import IconButton from '../base/IconButton.vue'
import SectionTitle from '../base/SectionTitle.vue'

defineProps<{ queries: readonly string[] }>()
defineEmits<{ choose: [query: string]; forget: [query: string]; forgetAll: [] }>()
</script>

<template>
  <section v-if="queries.length">
    <SectionTitle class="heading" :title="t('recent')">
      <AppButton variant="text" small @click="$emit('forgetAll')">{{ t('forgetAll') }}</AppButton>
    </SectionTitle>
    <ul>
      <li v-for="query in queries" :key="query">
        <AppPressable class="query" @click="$emit('choose', query)">
          <IonIcon :icon="timeOutline" aria-hidden="true" />
          <span class="clamp">{{ query }}</span>
        </AppPressable>
        <IconButton
          class="forget"
          :icon="close"
          :label="t('forget', { query })"
          @click="$emit('forget', query)"
        />
      </li>
    </ul>
  </section>
  <EmptyState v-else :icon="searchOutline" :title="t('introTitle')" :hint="t('introHint')" />
</template>

<style scoped lang="scss">
.heading {
  padding: 8px 4px 0 var(--gutter);
}

li {
  display: flex;
  align-items: center;
  padding-inline-end: 4px;
}

.query {
  display: flex;
  flex: 1;
  gap: 10px;
  align-items: center;
  min-width: 0;
  min-height: 48px;
  padding-inline: var(--gutter) 4px;
  text-align: start;
}

ion-icon,
.forget {
  flex: none;
  color: var(--color-muted);
  font-size: 18px;
}
</style>
