import { childSafety } from './childSafety'
import { contact } from './contact'
import { credits } from './credits'
import { privacy } from './privacy'
import { terms } from './terms'

/** Shown under every legal page. Move it on whenever one of them changes. */
export const LEGAL_UPDATED_ON = '2027-01-05'

/** Markdown in both languages, by the name that is also the page's address. */
export const LEGAL_PAGES = { terms, privacy, 'child-safety': childSafety, contact, credits }

export type LegalPageName = keyof typeof LEGAL_PAGES
