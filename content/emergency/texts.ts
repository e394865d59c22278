/** The words of emergency help, shared by the app's screen and the server's page. */
const ko = {
  title: '긴급 도움',
  services: {
    police: '경찰',
    ambulance: '구급차',
    fire: '소방',
    rescue: '재난·구조',
    touristPolice: '관광 경찰',
    otherAmbulance: '구급차(다른 번호)',
    everything: '통합 긴급 전화',
  },
  consularTitle: '영사안전콜센터',
  consularHelp: '24시간 상담하고, 일본어와 베트남어 등 7개 언어로 통역을 도와줘요.',
  dataOnlyTitle: '전화가 안 되는 데이터 유심인가요?',
  dataOnlyHelp:
    '카카오톡 상담이나 무료전화 앱을 이용하세요. 영사안전콜센터나 예전 이름인 영사콜센터로 검색하면 돼요. 현지 번호는 주변 사람이나 숙소 직원에게 걸어 달라고 부탁하세요.',
  passportTitle: '여권을 잃어버렸나요?',
  passportSteps: [
    '한 번 더 찾아보세요. 공관에 분실 신고를 하면 그 여권은 다시 쓸 수 없어요.',
    '가까운 경찰서에 신고하고 확인서를 받아 두세요.',
    '대사관이나 총영사관에서 긴급여권을 신청하세요. 밤이나 주말에는 영사안전콜센터에 먼저 물어보세요.',
  ],
  travelSafety: '외교부 해외안전여행',
  related: '도움이 되는 글',
  compiledOn: '번호를 정리한 날',
}

const en: typeof ko = {
  title: 'Emergency help',
  services: {
    police: 'Police',
    ambulance: 'Ambulance',
    fire: 'Fire',
    rescue: 'Disasters and rescue',
    touristPolice: 'Tourist police',
    otherAmbulance: 'Ambulance (also)',
    everything: 'All emergencies',
  },
  consularTitle: 'Consular safety call centre',
  consularHelp:
    'Korea’s help line answers at all hours, and interprets seven languages, Japanese and Vietnamese among them.',
  dataOnlyTitle: 'On a data-only SIM that cannot dial?',
  dataOnlyHelp:
    'Search KakaoTalk for 영사안전콜센터 (earlier 영사콜센터) to chat, or use the free internet-call app of the same name. For local numbers, ask someone nearby or your hotel to call.',
  passportTitle: 'Lost your passport?',
  passportSteps: [
    'Search once more. A passport that is reported lost to the consulate can never be used again.',
    'Tell the local police, and keep their receipt.',
    'Apply for an emergency passport at the embassy or a consulate. At night or at the weekend, ask the call centre first.',
  ],
  travelSafety: 'Korean foreign ministry: travel safety',
  related: 'Guides that may help',
  compiledOn: 'Numbers compiled on',
}

export const EMERGENCY_TEXTS = { ko, en }
