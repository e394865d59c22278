export const benefitErrors = {
  dates_reversed: [400, 'The last day cannot be before the first day.'],
  not_https: [400, 'Enter a full link that starts with https://.'],
} as const
