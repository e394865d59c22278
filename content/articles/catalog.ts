/** The day on which the facts in the articles and the emergency numbers were compiled. */
export const COMPILED_ON = '2027-01-05'

/** The `updatedAt` of a shipped article that no operator has edited. */
export const SHIPPED_AT = `${COMPILED_ON}T00:00:00.000Z`

/**
 * The shipped articles without their bodies, light enough for Home's first load.
 * An id is the article's key in every database and on every phone: never change one.
 */
export const CATALOG = {
  japanMoney: {
    id: '047487cf-d51e-4904-8663-e8a226f6a120',
    countryCode: 'JP',
    topic: 'money',
    title: '엔화 환전과 카드, ATM',
    titleEn: 'Yen, cards and ATMs',
  },
  japanLostPassport: {
    id: '479c1fc3-d7eb-488b-9261-17d662fc8e1e',
    countryCode: 'JP',
    topic: 'passport',
    title: '여권을 잃어버렸을 때',
    titleEn: 'If you lose your passport',
  },
  japanEarthquakes: {
    id: '4ed25bcd-fb7c-44df-8827-b9656800cecc',
    countryCode: 'JP',
    topic: 'disaster',
    title: '지진이 났을 때 행동 요령',
    titleEn: 'What to do in an earthquake',
  },
  philippinesEtravel: {
    id: '9a062557-edc9-4829-88cc-b998a17eaa33',
    countryCode: 'PH',
    topic: 'entry',
    title: '이트래블 입국 신고하기',
    titleEn: 'The eTravel entry form',
  },
  philippinesMactanAirport: {
    id: 'a64a4592-bea7-452c-8cf6-5f931dd1e55e',
    countryCode: 'PH',
    topic: 'transport',
    title: '막탄공항에서 숙소 가는 법',
    titleEn: 'Getting around from Mactan airport',
  },
  philippinesIslandHopping: {
    id: '46927556-1334-4ee6-83d0-80ee6e4ee697',
    countryCode: 'PH',
    topic: 'activity',
    title: '호핑투어 안전하게 즐기기',
    titleEn: 'Island-hopping safely',
  },
  vietnamWithChildren: {
    id: 'e5c6e70f-eb39-4586-a25c-f39710f7b705',
    countryCode: 'VN',
    topic: 'family',
    title: '아이와 함께 입국할 때',
    titleEn: 'Entering with children',
  },
  vietnamRainySeason: {
    id: '8c9849cf-f05b-4674-8ce9-067943e508ea',
    countryCode: 'VN',
    topic: 'weather',
    title: '우기 여행과 홍수 대비',
    titleEn: 'Rainy seasons and floods',
  },
  vietnamHospitals: {
    id: 'dcb0f73b-d783-484b-8d4a-4c7a632174ba',
    countryCode: 'VN',
    topic: 'health',
    title: '병원과 약국 이용하기',
    titleEn: 'Hospitals and pharmacies',
  },
} as const
