<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { bookmark, bookmarkOutline, chatbubbleOutline, heart, heartOutline } from 'ionicons/icons'
import { computed, useId } from 'vue'
import type { Post } from '#contract/schemas/posts'
import { toggleBookmark, toggleLike } from '@/api/postMarks'
import { formatCount } from '@/utils/format/count'
import { t } from '@/utils/i18n/messages/post'
import { showError } from '../base/feedback'
import { useRequireMember } from '../base/useRequireMember'

const { post } = defineProps<{ post: Post }>()
defineEmits<{ comments: [] }>()

const requireMember = useRequireMember()
const likeCountId = useId()
const takesLikes = computed(() => post.boardType !== 'inquiry' && post.status === 'visible')

async function change(toggle: (post: Post) => Promise<void>) {
  if (requireMember()) await toggle(post).catch(showError)
}
</script>

<template>
  <div class="post-actions">
    <button
      v-if="takesLikes"
      type="button"
      class="pressable"
      :aria-label="t('like')"
      :aria-pressed="post.liked"
      :aria-describedby="likeCountId"
      @click="change(toggleLike)"
    >
      <IonIcon :icon="post.liked ? heart : heartOutline" aria-hidden="true" />
      <span :id="likeCountId">{{ formatCount(post.likeCount) }}</span>
    </button>
    <button
      v-if="!post.isArticle"
      type="button"
      class="pressable"
      :aria-label="t('commentCount', { count: post.commentCount })"
      @click="$emit('comments')"
    >
      <IonIcon :icon="chatbubbleOutline" aria-hidden="true" />
      {{ formatCount(post.commentCount) }}
    </button>
    <button
      type="button"
      class="pressable bookmark"
      :aria-label="t('bookmark')"
      :aria-pressed="post.bookmarked"
      @click="change(toggleBookmark)"
    >
      <IonIcon :icon="post.bookmarked ? bookmark : bookmarkOutline" aria-hidden="true" />
    </button>
  </div>
</template>

<style scoped lang="scss">
// The icons line up with the text above, and their targets reach into the gutter.
.post-actions {
  display: flex;
  gap: 2px;
  margin-inline: -10px;
}

button {
  display: flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-width: var(--target);
  min-height: var(--target);
  padding-inline: 10px;
  border-radius: var(--radius-pill);
  color: var(--color-muted);
  font-size: var(--text-label);
  font-variant-numeric: tabular-nums;

  &[aria-pressed='true'] {
    color: var(--color-accent);
  }
}

ion-icon {
  font-size: 1.45em;
}

.bookmark {
  margin-inline-start: auto;
}
</style>
