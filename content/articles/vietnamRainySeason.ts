import { CATALOG, COMPILED_ON } from './catalog'

const body = `베트남은 지역마다 우기가 달라요. 같은 날에도 남부는 맑고 중부에는 큰비가 올 수 있어요.

## 먼저 할 일

> **가려는 지역의 우기부터 확인하세요.** 중부의 다낭·후에 지역은 9월부터 2월까지 비가 와요. 겨울방학은 이곳의 건기가 아니에요.

## 지역별 우기

| 지역 | 비가 오는 때 |
| --- | --- |
| 북부 | 5~9월에 가장 많이 와요. 12월 말~3월 초는 쌀쌀하고 이슬비가 내려요. |
| 다낭·후에 | 9~2월. 9월 말~12월에 가장 많이 와요. |
| 나트랑까지의 해안 | 10~12월에 비가 몰려요. |
| 남부 | 5~11월 오후에 짧고 세차게 와요. 12~4월은 건기예요. |

## 순서대로 대비해요

1. **예약하기 전에** 환불이 되는지, 일정에 하루쯤 여유가 있는지 확인하세요. 동쪽 해안에는 주로 5~11월에, 때로는 그 밖의 달에도 태풍이 와서 마을이 잠기고 교통이 끊겨요.
2. **여행 중에는** 베트남 국립기상예보센터의 예보를 살펴요.
3. **산에서는 더 조심해요.** 갑작스러운 홍수와 산사태가 잦아요.
4. **대피 명령이 내리면 바로 따라요.** 아이가 불어난 물에 들어가지 않는지도 살펴 주세요.
5. **구조가 필요하면** [112](tel:112)에 전화해요. 2025년부터 운영하는 무료 재난·구조 전화예요.

호이안 구시가지는 물에 잠기곤 해요. 2025년 10월에는 관광객들이 배를 타고 빠져나왔어요.

## 공식 안내

- [베트남 국립기상예보센터](https://nchmf.gov.vn)
- [베트남 공식 관광 안내](https://vietnam.travel)

자료를 정리한 날: ${COMPILED_ON}`

const bodyEn = `Each part of Vietnam has its own rainy season. The south can be dry on a day when the centre is flooding.

## Do this first

> **Look up the season for your region.** Da Nang and Hue are wet from September to February, so the winter school holiday is not their dry season.

## When it rains

| Region | Rain |
| --- | --- |
| The north | Wettest from May to September. Chilly and drizzly from late December to early March. |
| Da Nang and Hue | September to February, most of all from late September to December. |
| The coast to Nha Trang | Much of it falls from October to December. |
| The south | Short, heavy afternoon rain from May to November. Dry from December to April. |

## Step by step

1. **Before you book,** check that you can get a refund and have a day to spare. Cyclones usually reach the east coast from May to November, and sometimes in other months. They flood towns and disrupt transport.
2. **While you travel,** follow the national forecasting centre.
3. **Take more care in the mountains.** Flash floods and landslides are common.
4. **Obey any evacuation order,** and check that children stay out of floodwater.
5. **If you need rescue,** call [112](tel:112). Since 2025 it is a free national line for disasters and rescue.

Hoi An’s old town floods. In October 2025, tourists were moved out by boat.

## Official sources

- [Vietnam’s national forecasting centre](https://nchmf.gov.vn)
- [Vietnam’s official tourism site](https://vietnam.travel)

Compiled on ${COMPILED_ON}.`

export const vietnamRainySeason = {
  ...CATALOG.vietnamRainySeason,
  hashtags: ['베트남', '우기', '날씨'],
  body,
  bodyEn,
}
