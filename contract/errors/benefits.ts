export const benefitErrors = {
  dates_reversed: [400, 'The last day cannot be before the first day.'],
} as const
