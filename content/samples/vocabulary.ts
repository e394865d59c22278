/** The parts from which any number of sample posts is put together. Written by a model. */
interface Vocabulary {
  /** Marks every sample member and post as such. */
  memberLabel: string
  postLabel: string
  names: string[]
  occasions: string[]
  subjects: string[]
  questions: string[]
  sentences: string[]
  answers: string[]
  thanks: string
}

const words = (list: string) => list.split(', ')

export const VOCABULARY: Record<'ko' | 'en', Vocabulary> = {
  ko: {
    memberLabel: '샘플',
    postLabel: '(샘플 글입니다)',
    thanks: '덕분에 해결했어요. 감사합니다!',
    names: words(
      '바다좋아, 창가자리, 느린여행, 두아이맘, 배낭하나, 야시장, 새벽비행, 골목산책, 온천러버, 망고주스',
    ),
    occasions: words(
      '1월, 2월, 봄방학, 여름휴가, 추석 연휴, 연말, 주말, 2박 3일, 3박4일, 일주일, 아이와, 부모님과, 혼자, 신혼여행, 첫 여행, 우기, 새벽 도착, 마지막 날',
    ),
    subjects: words(
      '숙소, 호텔 조식, 리조트, 게스트하우스, 맛집, 야시장, 카페, 길거리 음식, 환전, 트래블카드, 현금 인출, 유심, 이심, 로밍, 공항 픽업, 공항버스, 택시, 렌터카, 지하철, 교통패스, 기차 예약, 짐 보관, 수하물, 환승, 입국 심사, 비자, 여행자 보험, 약국, 병원, 날씨, 옷차림, 쇼핑, 기념품, 면세점, 마사지, 스노클링, 당일 투어, 박물관, 놀이공원, 야경, 일정, 경비, 치안, 유모차, 빨래방, 온천, 전망대, 재래시장',
    ),
    questions: words(
      '추천해 주세요, 어떻게 하셨어요?, 질문 있어요, 괜찮을까요?, 후기 남겨요, 팁 부탁드려요, 미리 준비해야 하나요?, 고민이에요, 정리해 봤어요, 경험 있으신 분?',
    ),
    sentences: [
      '처음 가 보는 곳이라 모르는 게 많아요.',
      '검색해 봐도 예전 글뿐이라 최근 상황이 궁금해요.',
      '숙소는 시내 쪽으로 잡았고 대중교통으로 다닐 생각이에요.',
      '일행 중에 오래 걷기 힘든 사람이 있어요.',
      '비용보다는 편한 쪽이 좋습니다.',
      '항공권만 끊어 두고 나머지는 아직 못 정했어요.',
      '다녀오신 분들 조언 부탁드려요.',
      '다녀와서 후기도 꼭 남길게요.',
    ],
    answers: [
      '지난달에 다녀왔는데 미리 예약하는 편이 훨씬 편했어요.',
      '오전에 가면 사람이 적어서 여유로워요.',
      '자주 바뀌는 부분이라 공식 홈페이지도 같이 확인해 보세요.',
      '저도 같은 고민을 했는데 숙소에 물어보니 바로 해결됐어요.',
      '일정을 조금 넉넉하게 잡으시는 걸 추천해요.',
      '현금을 조금 챙겨 가시면 마음이 편해요.',
      '저도 궁금했는데 덕분에 알아 갑니다.',
    ],
  },
  en: {
    memberLabel: 'Sample',
    postLabel: '(Sample post)',
    thanks: 'That settles it, thank you!',
    names: words('Gull, Fern, Tide, Kite, Palm, Reef'),
    occasions: words(
      'in January, in summer, with kids, with parents, on a budget, for a weekend, for a first visit, in the rainy season, after midnight',
    ),
    subjects: words(
      'hotels, street food, night markets, exchange, eSIM, airport transfer, taxis, car hire, rail passes, luggage storage, visas, insurance, pharmacies, weather, shopping, snorkelling, day trips, museums, itinerary, laundry',
    ),
    questions: words(
      'any tips?, what worked for you?, worth booking ahead?, a short review, advice wanted',
    ),
    sentences: [
      'It is our first time there.',
      'Everything I can find is a few years old.',
      'We are staying near the centre and will not have a car.',
      'Comfort matters more to us than price.',
      'Any recent experience would help.',
    ],
    answers: [
      'We went last month, and booking ahead saved a long wait.',
      'Go early: it was quiet until ten.',
      'This changes often, so check the official site too.',
      'Our hotel arranged it in five minutes.',
    ],
  },
}
