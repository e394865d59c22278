import { japanEarthquakes } from './japanEarthquakes'
import { japanLostPassport } from './japanLostPassport'
import { japanMoney } from './japanMoney'
import { philippinesEtravel } from './philippinesEtravel'
import { philippinesIslandHopping } from './philippinesIslandHopping'
import { philippinesMactanAirport } from './philippinesMactanAirport'
import { vietnamHospitals } from './vietnamHospitals'
import { vietnamRainySeason } from './vietnamRainySeason'
import { vietnamWithChildren } from './vietnamWithChildren'

/** The articles that ship with the product, in the order in which Home shows them. */
export const SHIPPED_ARTICLES = [
  japanMoney,
  japanLostPassport,
  japanEarthquakes,
  philippinesEtravel,
  philippinesMactanAirport,
  philippinesIslandHopping,
  vietnamWithChildren,
  vietnamRainySeason,
  vietnamHospitals,
]

export type ShippedArticle = (typeof SHIPPED_ARTICLES)[number]
