<script setup lang="ts">
import { useIonRouter } from '@ionic/vue'
import { computed, useTemplateRef } from 'vue'
import { useRoute } from 'vue-router'
import AppButton from '@/components/base/AppButton.vue'
import AppPage from '@/components/base/AppPage.vue'
import { showToast } from '@/components/base/feedback'
import ComposerForm from '@/components/composer/ComposerForm.vue'
import EditablePost from '@/components/composer/EditablePost.vue'
import type { ComposerSubject } from '@/components/composer/useComposer'
import { askForPushAfterFirstPost } from '@/components/notification/askForPushAfterFirstPost'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/composer'
import { routeTo } from '@/utils/routes'

/** With an id, it edits that post. */
const { id = undefined } = defineProps<{ id?: string }>()

const route = useRoute()
const router = useIonRouter()
const form = useTemplateRef('form')

const { path, query } = route
const newPost = {
  board: query.board === 'free' || query.board === 'inquiry' ? query.board : 'place',
  title: typeof query.title === 'string' ? query.title : undefined,
} satisfies ComposerSubject

const title = computed(() => t(`screen.${id ? 'edit' : (form.value?.board ?? newPost.board)}`))

/** On a slow connection the writer may have gone elsewhere by the time the answer comes. */
const isStillHere = () => route.path === path

function showNewPost(postId: string) {
  if (isStillHere()) router.navigate(routeTo('post', { id: postId }), 'forward', 'replace')
  void askForPushAfterFirstPost()
}

function returnToPost(postId: string) {
  void showToast(t('saved'))
  if (!isStillHere()) return
  if (router.canGoBack()) router.back()
  else router.navigate(routeTo('post', { id: postId }), 'back', 'replace')
}
</script>

<template>
  <AppPage :title back-to="boards" plain>
    <template v-if="form" #actions>
      <AppButton
        class="submit"
        small
        :busy="form.isSending"
        :disabled="form.awaitsUploads"
        @click="form.submit()"
      >
        {{ id ? common('save') : t('post') }}
      </AppButton>
    </template>
    <EditablePost v-if="id" :id v-slot="{ post }">
      <ComposerForm ref="form" :subject="{ editing: post }" @saved="returnToPost" />
    </EditablePost>
    <ComposerForm v-else ref="form" :subject="newPost" @saved="showNewPost" />
  </AppPage>
</template>

<style scoped lang="scss">
.submit {
  margin-inline-end: 12px;
}
</style>
