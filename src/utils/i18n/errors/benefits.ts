import type { benefitErrors } from '#contract/errors/benefits'

export default {
  dates_reversed: '종료일은 시작일보다 빠를 수 없어요.',
  not_https: 'https://로 시작하는 전체 주소를 입력해 주세요.',
} satisfies Record<keyof typeof benefitErrors, string>
