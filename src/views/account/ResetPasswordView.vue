<script setup lang="ts">
import { useRoute } from 'vue-router'
import { resetPassword } from '@/api/auth'
import { ApiError } from '@/api/errors'
import AppForm from '@/components/base/AppForm.vue'
import AccountPage from '@/components/account/AccountPage.vue'
import { newPasswordRule } from '@/components/account/formRules'
import PasswordField from '@/components/account/PasswordField.vue'
import { useForm } from '@/components/base/useForm'
import { useSignInFlow } from '@/components/account/useSignInFlow'
import AppButton from '@/components/base/AppButton.vue'
import { showToast } from '@/components/base/feedback'
import { t } from '@/utils/i18n/messages/passwordReset'

// Read when sending: a newer link can open the app while this screen is showing.
const route = useRoute()
const flow = useSignInFlow()
const form = useForm({ password: '' }, { password: newPasswordRule }, async ({ password }) => {
  const { token } = route.query
  if (!token || typeof token !== 'string') throw new ApiError({ code: 'reset_link_invalid' })
  await resetPassword({ token, password })
  flow.finish()
  void showToast(t('changed'))
})
</script>

<template>
  <AccountPage :title="t('title')" :headline="t('choose')" :lead="t('chooseLead')">
    <AppForm :form :action="t('change')">
      <PasswordField
        v-model="form.values.password"
        is-new
        :label="t('newPassword')"
        :error="form.errorAt('password')"
      />
    </AppForm>
    <AppButton v-if="form.failure" variant="text" small @click="flow.show('forgotPassword')">
      {{ t('askAgain') }}
    </AppButton>
  </AccountPage>
</template>
