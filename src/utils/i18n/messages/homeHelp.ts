import { defineMessages } from '..'

export const t = defineMessages({
  ko: {
    guides: '떠나기 전에 읽어 보세요',
    emergency: '여행 중 긴급 상황인가요?',
    firstStep: '현지 경찰·병원에 먼저 연락하세요',
    call: '영사콜',
    callLabel: '영사콜 {number}에 전화하기',
  },
  en: {
    guides: 'Read before you go',
    emergency: 'In an emergency?',
    firstStep: 'First contact the local police or a hospital',
    call: 'Consular',
    callLabel: 'Consular call centre: dial {number}',
  },
})
