<script setup lang="ts">
import { MIN_AGE } from '#contract/limits'
import { t } from '@/utils/i18n/messages/signIn'
import { routeTo } from '@/utils/routes'
import AppButton from '../base/AppButton.vue'
import CheckField from '../base/CheckField.vue'
import TextField from '../base/TextField.vue'
import type { TypedRegistration } from './formRules'
import NicknameField from './NicknameField.vue'

defineProps<{ errorAt: (field: keyof TypedRegistration) => string | undefined }>()
const values = defineModel<TypedRegistration>({ required: true })
</script>

<template>
  <NicknameField v-model="values.nickname" :error="errorAt('nickname')" />
  <TextField
    v-model="values.birthYear"
    :label="t('birthYear')"
    :hint="t('birthYearHint')"
    :error="errorAt('birthYear')"
    name="birthYear"
    inputmode="numeric"
    autocomplete="bday-year"
    :placeholder="t('birthYearExample')"
  />
  <div class="consent">
    <CheckField v-model="values.confirmAge" :error="errorAt('confirmAge')">
      {{ t('confirmAge', { age: MIN_AGE }) }}
    </CheckField>
    <CheckField v-model="values.agreeTerms" :error="errorAt('agreeTerms')">
      {{ t('agreeTerms') }}
    </CheckField>
    <div class="documents">
      <AppButton variant="text" small :to="routeTo('legal', { page: 'terms' })">
        {{ t('readTerms') }}
      </AppButton>
      <AppButton variant="text" small :to="routeTo('legal', { page: 'privacy' })">
        {{ t('readPrivacy') }}
      </AppButton>
    </div>
  </div>
</template>

<style scoped lang="scss">
.consent {
  padding: 6px 14px 2px;
  border-radius: var(--radius-control);
  background: var(--color-ground);
}

.documents {
  display: flex;
  flex-wrap: wrap;
  margin: 4px -12px 0;
}
</style>
