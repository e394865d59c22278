<script setup lang="ts">
import { changeProfile } from '@/api/me'
import { currentUser } from '@/api/session'
import AppForm from '@/components/base/AppForm.vue'
import AccountPage from '@/components/account/AccountPage.vue'
import { nicknameRule } from '@/components/account/formRules'
import NicknameField from '@/components/account/NicknameField.vue'
import { useForm } from '@/components/base/useForm'
import { showToast } from '@/components/base/feedback'
import { useGoBack } from '@/components/base/useGoBack'
import AvatarPicker from '@/components/media/AvatarPicker.vue'
import { formatDate } from '@/utils/format/time'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/my'
import { t as signInText } from '@/utils/i18n/messages/signIn'

const goBack = useGoBack('my')
const form = useForm(
  { nickname: currentUser.value?.nickname ?? '' },
  { nickname: nicknameRule },
  async ({ nickname }) => {
    if (nickname !== currentUser.value?.nickname) await changeProfile({ nickname })
    void showToast(t('saved'))
    goBack()
  },
)
</script>

<template>
  <AccountPage :title="t('editProfile')" back-to="my">
    <template v-if="currentUser">
      <AvatarPicker />
      <AppForm :form :action="common('save')">
        <NicknameField v-model="form.values.nickname" :error="form.errorAt('nickname')" />
      </AppForm>
      <section class="stack">
        <dl>
          <dt>{{ t('signInMethod') }}</dt>
          <dd>{{ currentUser.email ?? signInText(`providers.${currentUser.signInMethod}`) }}</dd>
          <dt>{{ signInText('birthYear') }}</dt>
          <dd>{{ currentUser.birthYear }}</dd>
          <dt>{{ t('joined') }}</dt>
          <dd>{{ formatDate(currentUser.createdAt) }}</dd>
        </dl>
        <p class="detail">{{ t('privateNote') }}</p>
      </section>
    </template>
  </AccountPage>
</template>

<style scoped lang="scss">
section {
  padding-top: 20px;
  border-top: var(--hairline);
}

dl {
  display: grid;
  grid-template-columns: auto minmax(40%, 1fr);
  gap: 10px 16px;
  margin: 0;
  font-size: var(--text-label);
}

dt {
  color: var(--color-muted);
}

dd {
  margin: 0;
  text-align: end;
}
</style>
