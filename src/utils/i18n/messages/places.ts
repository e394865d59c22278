import { defineMessages } from '..'

export const t = defineMessages({
  ko: {
    title: '나라 선택',
    searchCountries: '나라 검색',
    searchPlaces: '나라, 도시 검색',
    popular: '많이 찾는 나라',
    others: '그 밖의 나라',
    citiesOf: '{country}의 도시',
    allOf: '{country} 전체',
    citiesUnavailable: '도시를 불러오지 못했어요.',
    noMatch: '일치하는 곳이 없어요',
    noMatchHint: '나라 이름이나 초성(ㅇㅂ), 영어 이름으로 찾아보세요.',
    viewPlace: '{place} 보기',
  },
  en: {
    title: 'Choose a country',
    searchCountries: 'Search countries',
    searchPlaces: 'Search countries and cities',
    popular: 'Popular',
    others: 'More countries',
    citiesOf: 'Cities in {country}',
    allOf: 'All of {country}',
    citiesUnavailable: 'Cities could not be loaded.',
    noMatch: 'No place matches',
    noMatchHint: 'Try the name of the country, in English or Korean.',
    viewPlace: 'Show {place}',
  },
})
