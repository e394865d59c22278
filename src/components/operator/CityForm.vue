<script setup lang="ts">
import { TEXT_LIMITS } from '#contract/limits'
import type { City, CityNames } from '#contract/schemas/places'
import { checkText, cleanLine } from '#contract/text'
import { addCity, renameCity } from '@/api/operator'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/operator'
import AppForm from '../base/AppForm.vue'
import { useForm } from '../base/useForm'
import { showToast } from '../base/feedback'
import TextField from '../base/TextField.vue'

const { countryCode, city, names } = defineProps<{
  countryCode: string
  /** Null for a new one. */
  city: City | null
  /** The caller's draft, so that closing the form by accident loses nothing. */
  names: CityNames
}>()
const emit = defineEmits<{ saved: [] }>()

const checkName = (name: string) => checkText(cleanLine(name), TEXT_LIMITS.placeName)

const form = useForm(names, { nameKo: checkName, nameEn: checkName }, async (values) => {
  await (city ? renameCity(city.id, values) : addCity({ ...values, countryCode }))
  emit('saved')
  void showToast(t('cities.saved'))
})
</script>

<template>
  <AppForm class="city-form" :form :action="common('save')">
    <TextField
      v-for="field in ['nameKo', 'nameEn'] as const"
      :key="field"
      v-model="form.values[field]"
      :label="t(`cities.${field}`)"
      :error="form.errorAt(field)"
      autocomplete="off"
    />
  </AppForm>
</template>

<style scoped lang="scss">
.city-form {
  padding: var(--gutter);
}
</style>
