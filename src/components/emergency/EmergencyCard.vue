<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { alertCircle, call, chevronForward } from 'ionicons/icons'
import { phoneLink } from '#contract/phoneLink'
import { useConfig } from '@/api/config'
import { t } from '@/utils/i18n/messages/homeHelp'
import { routeTo } from '@/utils/routes'
import AppButton from '../base/AppButton.vue'
import AppPressable from '../base/AppPressable.vue'

const config = useConfig()
</script>

<template>
  <div class="card emergency-card">
    <AppPressable class="help" :to="routeTo('emergency')">
      <IonIcon class="sign" :icon="alertCircle" aria-hidden="true" />
      <span class="words">
        <strong>{{ t('emergency') }}<IonIcon :icon="chevronForward" aria-hidden="true" /></strong>
        <span class="detail">{{ t('firstStep') }}</span>
      </span>
    </AppPressable>
    <AppButton
      class="dial"
      variant="danger"
      small
      :icon="call"
      :href="phoneLink(config.consularNumber)"
      :aria-label="t('callLabel', { number: config.consularNumber })"
    >
      {{ t('call') }}
    </AppButton>
  </div>
</template>

<style scoped lang="scss">
.emergency-card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  background: var(--color-danger-soft);
}

.help {
  display: flex;
  flex: 999 1 10rem;
  gap: 10px;
  align-items: center;
  padding: 12px 0 12px 12px;
  color: var(--color-text);
}

.sign {
  flex: none;
  color: var(--color-danger);
  font-size: 26px;
}

.words {
  display: flex;
  flex-direction: column;
}

strong {
  font-size: var(--text-label);

  ion-icon {
    color: var(--color-muted);
    vertical-align: -0.15em;
  }
}

// It fills the width once it no longer fits beside the words.
.dial {
  flex: 1 0 auto;
  margin: 12px;
}
</style>
