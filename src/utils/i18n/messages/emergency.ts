import { defineMessages } from '..'

export const t = defineMessages({
  ko: {
    worksOffline: '오프라인에서도 볼 수 있어요',
    whereAreYou: '지금 어느 나라에 계세요?',
    otherCountry: '다른 나라',
    change: '바꾸기',
    changeCountry: '나라 바꾸기',
    localNumbers: '{country} 현지 번호',
    noNumbers:
      '이 나라의 현지 번호는 아직 없어요. 주변 사람에게 도움을 청하거나 아래 영사안전콜센터에 전화하세요.',
  },
  en: {
    worksOffline: 'This page works offline',
    whereAreYou: 'Which country are you in?',
    otherCountry: 'Another country',
    change: 'Change',
    changeCountry: 'Change country',
    localNumbers: '{country} numbers',
    noNumbers:
      'We have no local numbers for this country. Ask someone nearby, or call the consular centre below.',
  },
})
