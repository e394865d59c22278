/** Sample deals. The partners do not exist. */
export const DEALS = [
  {
    countryCode: 'PH',
    category: 'lodging',
    partnerName: '샘플 막탄 비치 리조트',
    description: '3박 이상 예약하면 공항 픽업과 아이 조식이 무료예요.',
  },
  {
    countryCode: 'PH',
    category: 'tour',
    partnerName: '샘플 세부 호핑 투어',
    description: '가족 단독 보트 15% 할인. 아이용 구명조끼를 준비해 드려요.',
  },
  {
    countryCode: 'JP',
    category: 'food',
    partnerName: '샘플 난바 오코노미야키',
    description: '이 화면을 보여 주시면 음료 한 잔을 드려요.',
  },
  {
    countryCode: 'JP',
    category: 'lodging',
    partnerName: 'Sample Kyoto Townhouse',
    description: '10% off weekday stays, with free luggage storage.',
  },
  {
    countryCode: 'VN',
    category: 'tour',
    partnerName: '샘플 호이안 바구니 배',
    description: '어른 두 명이 예약하면 어린이 한 명은 무료예요.',
  },
  {
    countryCode: 'VN',
    category: 'food',
    partnerName: '샘플 다낭 쌀국수',
    description: '전 메뉴 10% 할인. 한국어 메뉴판이 있어요.',
  },
] as const
