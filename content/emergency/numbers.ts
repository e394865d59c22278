export const MAIN_SERVICES = ['police', 'ambulance', 'fire'] as const

export type MainService = (typeof MAIN_SERVICES)[number]

export interface LocalNumbers extends Record<MainService, string> {
  also?: { service: 'rescue' | 'touristPolice' | 'otherAmbulance' | 'everything'; number: string }
}

/** By country code. A country that is not here shows the consular centre alone, never a guess. */
export const LOCAL_NUMBERS: Readonly<Record<string, LocalNumbers>> = {
  JP: { police: '110', ambulance: '119', fire: '119' },
  PH: { police: '911', ambulance: '911', fire: '911' },
  VN: { police: '113', ambulance: '115', fire: '114', also: { service: 'rescue', number: '112' } },
  TH: {
    police: '191',
    ambulance: '1669',
    fire: '199',
    also: { service: 'touristPolice', number: '1155' },
  },
  TW: { police: '110', ambulance: '119', fire: '119' },
  CN: { police: '110', ambulance: '120', fire: '119' },
  ID: {
    police: '110',
    ambulance: '118',
    fire: '113',
    also: { service: 'otherAmbulance', number: '119' },
  },
  FR: { police: '17', ambulance: '15', fire: '18', also: { service: 'everything', number: '112' } },
  US: { police: '911', ambulance: '911', fire: '911' },
  GU: { police: '911', ambulance: '911', fire: '911' },
  KR: { police: '112', ambulance: '119', fire: '119' },
}

export const TRAVEL_SAFETY_URL = 'https://www.0404.go.kr'
