import { COMPILED_ON } from '#content/articles/catalog'
import { LOCAL_NUMBERS, MAIN_SERVICES, TRAVEL_SAFETY_URL } from '#content/emergency/numbers'
import type { LocalNumbers } from '#content/emergency/numbers'
import { EMERGENCY_TEXTS } from '#content/emergency/texts'
import { NOTICES } from '#content/notices'
import { headlineTitle, helpsInEmergency } from '#contract/articles'
import { phoneLink } from '#contract/phoneLink'
import type { ArticleHeadline } from '#contract/schemas/articles'
import { html, type Html } from './html'
import { appLinks, renderPage } from './layout'
import { countryName, formatDay, type Reader } from './reader'

/** Every country is on the one page, so choosing one needs no script and no further signal. */
export function emergencyPage(reader: Reader, headlines: ArticleHeadline[]): string {
  const { language, t, config } = reader
  const words = EMERGENCY_TEXTS[language]
  const firstStep = NOTICES[language].emergency
  const countries = Object.entries(LOCAL_NUMBERS)
  const guides = headlines.filter(helpsInEmergency)

  return renderPage(
    reader,
    { title: words.title, path: '/emergency', summary: firstStep },
    html`<div class="card">
        <h1>${words.title}</h1>
        <p>${firstStep}</p>
        <nav aria-label="${t.countries}">
          ${countries.map(([code]) => html`<a href="#${code}">${countryName(reader, code)}</a>`)}
        </nav>
      </div>
      <section class="card">
        <h2>${words.consularTitle}</h2>
        <p>${words.consularHelp}</p>
        <a class="button call" href="${phoneLink(config.consularNumber)}"
          >${config.consularNumber}</a
        >
        <h2>${words.dataOnlyTitle}</h2>
        <p>${words.dataOnlyHelp}</p>
        <h2>${words.passportTitle}</h2>
        <ol>
          ${words.passportSteps.map((step) => html`<li>${step}</li>`)}
        </ol>
        <a class="button quiet" href="${TRAVEL_SAFETY_URL}">${words.travelSafety}</a>
      </section>
      ${countries.map(([code, numbers]) => country(reader, code, numbers, guides))}
      <div class="card">
        <p class="detail">${words.compiledOn} ${formatDay(reader, COMPILED_ON)}</p>
        ${appLinks(reader, '/help')}
      </div>`,
  )
}

function country(
  reader: Reader,
  code: string,
  numbers: LocalNumbers,
  guides: ArticleHeadline[],
): Html {
  const { language, pageLink } = reader
  const { services } = EMERGENCY_TEXTS[language]
  const main = MAIN_SERVICES.map((service) => ({ service, number: numbers[service] }))
  const calls = [...main, ...(numbers.also ? [numbers.also] : [])].map(
    ({ service, number }) =>
      html`<a href="${phoneLink(number)}">${services[service]} <b>${number}</b></a>`,
  )
  const links = guides
    .filter(({ countryCode }) => countryCode === code)
    .map(
      (guide) =>
        html`<a class="row" href="${pageLink(`/p/${guide.id}`)}"
          >${headlineTitle(guide, language)}</a
        >`,
    )
  return html`<section class="card" id="${code}">
    <h2>${countryName(reader, code)}</h2>
    <div class="numbers">${calls}</div>
    ${links}
  </section>`
}
