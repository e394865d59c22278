import type { Locator, Page } from '@playwright/test'

type Scope = Page | Locator

const named = (role: Parameters<Scope['getByRole']>[0]) => (scope: Scope, name: string) =>
  scope.getByRole(role, { name, exact: true })

export const button = named('button')
export const field = named('textbox')
export const heading = named('heading')
export const link = named('link')

/** For rows and cards, whose name is all of their text. */
export const linkSaying = (scope: Scope, name: string | RegExp) => scope.getByRole('link', { name })

/** Any kind of control: text, date, select or picker. */
export const labelled = (scope: Scope, label: string) => scope.getByLabel(label, { exact: true })
