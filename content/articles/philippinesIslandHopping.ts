import { CATALOG, COMPILED_ON } from './catalog'

const body = `호핑투어는 양옆에 날개가 달린 배, 방카를 타고 나가 스노클링을 하고 섬에서 점심을 먹는 하루 일정이에요. 막탄 근처에서는 힐루뚱안, 날루수안, 올랑고 해양공원이 잘 알려져 있어요.

## 먼저 할 일

> **결제하기 전에 구명조끼와 배의 정원부터 물어보세요.** 사람을 너무 많이 태우거나 구명 장비가 모자란 배가 있고, 사고가 나도 구조가 충분하지 않을 수 있어요.

## 순서대로 확인해요

1. **아이 몸에 맞는 구명조끼가 있는지** 업체에 확인해요.
2. **견적에 무엇이 들어 있는지 물어봐요.** 지방정부가 환경세와 보호구역 입장료를 따로 받아요.
3. **떠나는 날 날씨를 봐요.** 태풍 경보가 없어도 강풍 경보가 내리면 해안경비대가 작은 배의 출항을 막을 수 있어요.
4. **타기 전에 허가증을 봐요.** 라푸라푸시의 인증을 받은 배는 시 허가증을 붙이고 다녀요.

## 물에서는

- 세부 주변에서 스노클링을 하다 숨진 여행자들이 있어요. **수영을 못한다면 하지 않는 편이 좋아요.**
- 아이는 손이 닿는 곳에 있는지, 물에 들어갈 사람이 술을 마시지 않았는지 살펴 주세요.
- 위급할 때는 [911](tel:911)에 전화하세요. 예전 번호인 117은 911로 바뀌었어요.

## 언제 갈까요

| 시기 | 날씨 |
| --- | --- |
| 12~2월 | 선선한 건기예요. 그래도 12월에는 폭풍으로 세부의 배가 묶이기도 해요. |
| 6~11월쯤 | 우기예요. 태풍은 7~10월에 가장 잦아요. |

## 공식 안내

- [필리핀 기상청(PAGASA)](https://www.pagasa.dost.gov.ph)
- [필리핀 해안경비대](https://coastguard.gov.ph)
- [필리핀 긴급전화 911](https://e911.gov.ph)

자료를 정리한 날: ${COMPILED_ON}`

const bodyEn = `An island-hopping tour is a day on an outrigger boat, a bangka, with snorkelling and lunch on an island. Hilutungan, Nalusuan and Olango are well-known marine parks near Mactan.

## Do this first

> **Ask about life jackets and the boat’s capacity before you pay.** Boats can be overloaded or short of lifesaving gear, and rescue may be limited.

## Step by step

1. **Ask whether there are life jackets that fit your children.**
2. **Ask what the quote includes.** Local governments charge environmental and sanctuary fees.
3. **Check the weather on the day.** The coast guard can stop small boats under a gale warning, even with no typhoon signal.
4. **Look for the permit before you board.** Lapu-Lapu’s accredited boats display one from the city.

## In the water

- Visitors have died snorkelling around Cebu. **If you cannot swim, it is best not to.**
- Check that children are within reach, and that nobody swims after drinking.
- In an emergency, call [911](tel:911). It replaced 117.

## When to go

| Months | Weather |
| --- | --- |
| December to February | The cool, dry season. December storms can still halt Cebu’s boats. |
| About June to November | The rainy season. Typhoons peak from July to October. |

## Official sources

- [PAGASA, the weather service](https://www.pagasa.dost.gov.ph)
- [Philippine Coast Guard](https://coastguard.gov.ph)
- [Emergency 911](https://e911.gov.ph)

Compiled on ${COMPILED_ON}.`

export const philippinesIslandHopping = {
  ...CATALOG.philippinesIslandHopping,
  hashtags: ['필리핀', '호핑투어', '스노클링'],
  body,
  bodyEn,
}
