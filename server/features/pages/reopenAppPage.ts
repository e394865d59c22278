import { html } from './html'
import { renderDocument } from './layout'
import type { Reader } from './reader'

const TEXTS = {
  ko: { title: '앱에서 계속해 주세요', hint: '앱이 열리지 않으면 아래 버튼을 눌러 주세요.' },
  en: { title: 'Continue in the app', hint: 'If the app does not open, use the button below.' },
}

/**
 * Ends a sign-in in the system browser, which may refuse to open an app without a tap. Its address
 * works only once, so it has no other link: whoever left the page would lose the sign-in.
 */
export function reopenAppPage(reader: Reader, link: string): string {
  const { title, hint } = TEXTS[reader.language]
  const body = html`<header>
      <p><b>${reader.t.appName}</b></p>
    </header>
    <main class="card">
      <h1>${title}</h1>
      <p>${hint}</p>
      <a class="button" href="${link}">${reader.t.openInApp}</a>
    </main>`
  return renderDocument(reader, { title }, body)
}
