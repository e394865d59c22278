<script setup lang="ts">
import { refDebounced } from '@vueuse/core'
import { close } from 'ionicons/icons'
import { computed, ref, useId } from 'vue'
import { cleanLine } from '#contract/text'
import { useSimilarQuestions } from '@/api/search/similar'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/search'
import { postRoute } from '@/utils/routes'
import AppBadge from '../base/AppBadge.vue'
import AppPressable from '../base/AppPressable.vue'
import IconButton from '../base/IconButton.vue'

const PAUSE_MS = 400

const { title, countryCode = null } = defineProps<{
  title: string
  countryCode?: string | null
}>()

const headingId = useId()
const isDismissed = ref(false)
const settledTitle = refDebounced(
  computed(() => cleanLine(title)),
  PAUSE_MS,
)

const questions = useSimilarQuestions(() => ({
  title: isDismissed.value ? '' : settledTitle.value,
  country: countryCode ?? undefined,
}))
</script>

<template>
  <section v-if="questions.length" class="similar" :aria-labelledby="headingId">
    <div class="heading">
      <h2 :id="headingId" class="detail">{{ t('similar') }}</h2>
      <IconButton
        class="dismiss"
        :icon="close"
        :label="t('hideSimilar')"
        @click="isDismissed = true"
      />
    </div>
    <ul>
      <li v-for="question in questions" :key="question.id">
        <AppPressable class="question" :to="postRoute(question)">
          <AppBadge v-if="question.acceptedCommentId">{{ common('solved') }}</AppBadge>
          <span class="title clamp">{{ question.title }}</span>
        </AppPressable>
      </li>
    </ul>
  </section>
</template>

<style scoped lang="scss">
.similar {
  overflow: hidden;
  border: var(--hairline);
  border-radius: var(--radius-control);
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-inline-start: 14px;
}

.dismiss {
  color: var(--color-muted);
  font-size: 18px;
}

ul {
  list-style: none;
}

.question {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 8px;
  align-items: center;
  min-height: var(--target);
  padding: 8px 14px;
  border-top: var(--hairline);
  color: var(--color-text);
  font-size: var(--text-label);
}

.title {
  --lines: 2;

  flex: 1 1 8em;
}
</style>
