<script setup lang="ts">
import { t } from '@/utils/i18n/messages/post'
import { routeTo } from '@/utils/routes'
import AppPressable from '../base/AppPressable.vue'

defineProps<{ hashtags: string[] }>()
</script>

<template>
  <ul v-if="hashtags.length" :aria-label="t('hashtags')">
    <li v-for="tag in hashtags" :key="tag">
      <AppPressable :to="routeTo('search', {}, { q: `#${tag}` })">#{{ tag }}</AppPressable>
    </li>
  </ul>
</template>

<style scoped lang="scss">
ul {
  display: flex;
  flex-wrap: wrap;
  margin-inline: -4px;
  list-style: none;
}

a {
  display: flex;
  align-items: center;
  min-width: var(--target);
  min-height: var(--target);
  padding-inline: 4px;
  border-radius: var(--radius-control);
  font-size: var(--text-label);
}
</style>
