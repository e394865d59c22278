import { IdParams } from '#contract/schemas/common'
import type { OperatorAction } from '#contract/schemas/operatorLog'
import { City, CityNames, NewCity } from '#contract/schemas/places'
import { logAction } from '#server/features/operatorLog/service'
import { addCity, renameCity } from '#server/features/places/service'
import type { Db } from '#server/platform/database/database'
import { OPERATOR } from '#server/platform/http/access'
import type { Routes } from '#server/platform/http/routes'
import type { Member } from '#server/platform/viewer'

export const cityRoutes: Routes = (router, platform) => {
  function saveCity(operator: Member, action: OperatorAction, save: (trx: Db) => Promise<City>) {
    return platform.write(async (trx) => {
      const city = await save(trx)
      const label = `${city.nameKo} (${city.nameEn})`
      await logAction(platform, trx, { action, operatorId: operator.id, label })
      return city
    })
  }

  router.post(
    '/cities',
    {
      config: OPERATOR,
      schema: { summary: 'Adds a city and so its board', body: NewCity, response: { 200: City } },
    },
    ({ member, body }) => saveCity(member, 'city_added', (trx) => addCity(trx, body)),
  )

  router.patch(
    '/cities/:id',
    {
      config: OPERATOR,
      schema: {
        summary: 'Renames a city',
        params: IdParams,
        body: CityNames,
        response: { 200: City },
      },
    },
    ({ member, params, body }) =>
      saveCity(member, 'city_renamed', (trx) => renameCity(trx, params.id, body)),
  )
}
