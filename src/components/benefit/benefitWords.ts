import { bedOutline, compassOutline, restaurantOutline } from 'ionicons/icons'
import { computed } from 'vue'
import { BENEFIT_TEXTS } from '#content/benefitTexts'
import type { BenefitCategory } from '#contract/benefits'
import type { Benefit } from '#contract/schemas/benefits'
import { formatDate } from '@/utils/format/time'
import { language } from '@/utils/i18n'

export const CATEGORY_ICONS: Record<BenefitCategory, string> = {
  lodging: bedOutline,
  food: restaurantOutline,
  tour: compassOutline,
}

export const benefitWords = computed(() => BENEFIT_TEXTS[language.value])

export function formatValidity({ validFrom, validTo }: Benefit): string {
  return `${formatDate(validFrom)} – ${formatDate(validTo)}`
}
