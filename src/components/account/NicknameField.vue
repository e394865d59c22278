<script setup lang="ts">
import { TEXT_LIMITS } from '#contract/limits'
import { t } from '@/utils/i18n/messages/signIn'
import TextField from '../base/TextField.vue'

const model = defineModel<string>({ required: true })
</script>

<template>
  <TextField
    v-model="model"
    :label="t('nickname')"
    :hint="t('nicknameHint')"
    :max="TEXT_LIMITS.nickname.max"
    name="nickname"
    autocomplete="nickname"
    autocapitalize="none"
    spellcheck="false"
  />
</template>
