<script setup lang="ts">
import type { User } from '#contract/schemas/accounts'
import { changeProfile } from '@/api/me'
import { currentUser } from '@/api/session'
import AppForm from '@/components/base/AppForm.vue'
import AccountPage from '@/components/account/AccountPage.vue'
import { nicknameRule } from '@/components/account/formRules'
import NicknameField from '@/components/account/NicknameField.vue'
import { useForm } from '@/components/base/useForm'
import { confirmAction, showToast } from '@/components/base/feedback'
import { useGoBack } from '@/components/base/useGoBack'
import AvatarPicker from '@/components/media/AvatarPicker.vue'
import { formatDate } from '@/utils/format/time'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/my'
import { t as signInText } from '@/utils/i18n/messages/signIn'

const goBack = useGoBack('my')
const isRenamed = (nickname: string) => nickname !== currentUser.value?.nickname

const form = useForm(
  { nickname: currentUser.value?.nickname ?? '' },
  { nickname: nicknameRule },
  async ({ nickname }) => {
    if (isRenamed(nickname)) await changeProfile({ nickname })
    void showToast(t('saved'))
    goBack()
  },
)

async function leave() {
  const question = { title: t('discardQuestion'), confirmLabel: t('discard'), destructive: true }
  if (!isRenamed(form.values.nickname) || (await confirmAction(question))) goBack()
}

const privateFacts = (user: User) => ({
  [t('signInMethod')]: user.email ?? signInText(`providers.${user.signInMethod}`),
  [signInText('birthYear')]: user.birthYear,
  [t('joined')]: formatDate(user.createdAt),
})
</script>

<template>
  <AccountPage :title="t('editProfile')" @back="leave">
    <template v-if="currentUser">
      <AvatarPicker />
      <AppForm :form :action="common('save')">
        <NicknameField v-model="form.values.nickname" :error="form.errorAt('nickname')" />
      </AppForm>
      <section class="stack">
        <dl>
          <div v-for="(fact, name) in privateFacts(currentUser)" :key="name">
            <dt>{{ name }}</dt>
            <dd>{{ fact }}</dd>
          </div>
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
  gap: 10px;
  margin: 0;
  font-size: var(--text-label);

  > div {
    display: flex;
    flex-wrap: wrap;
    column-gap: 16px;
    justify-content: space-between;
  }
}

dt {
  color: var(--color-muted);
}

dd {
  margin: 0;
}
</style>
