<script setup lang="ts">
import { t } from '@/utils/i18n/messages/signIn'
import TextField from '../base/TextField.vue'

const model = defineModel<string>({ required: true })
</script>

<template>
  <TextField
    v-model="model"
    :label="t('email')"
    type="email"
    name="email"
    autocomplete="username"
    autocapitalize="none"
    spellcheck="false"
    placeholder="name@example.com"
  />
</template>
