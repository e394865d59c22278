export interface PlaceTables {
  cities: {
    id: string
    countryCode: string
    nameKo: string
    nameEn: string
    /** A JSON array. */
    aliases: string
    sortOrder: number
  }
}
