import { CATALOG, COMPILED_ON } from './catalog'

const body = `막탄 세부 공항은 세부 시티가 아니라 막탄섬의 라푸라푸시에 있어요. 시티까지는 약 15km, 차로 30분에서 1시간 넘게 걸려요.

## 먼저 할 일

> **타고 갈 차를 미리 정해 두세요.** 예약한 픽업, 호텔 차량, 공항의 공식 택시가 좋아요. 다가와서 말을 거는 호객꾼은 따라가지 마세요.

## 도착하면 순서대로

1. **터미널을 확인해요.** 1터미널은 국내선, 2터미널은 국제선이에요.
2. **페소를 준비해요.** 택시를 타려면 현금이 필요해요.
3. **표지판을 따라가요.** 택시와 버스는 정해진 승강장에서 타요.
4. **택시는 미터기를 켜 달라고 해요.**

## 무엇을 탈까요

| 교통편 | 알아 둘 점 |
| --- | --- |
| 흰색 택시 | 미터기로 가는 일반 택시예요. 택시는 밤새 다녀요. |
| 노란 택시 | 공항 택시로, 흰색보다 비싸요. |
| 그랩(Grab) | 타는 곳이 따로 있고, 요금을 미리 보여 줘요. |
| 마이버스(MyBus) | SM 시티 세부까지 가요. 2020년에는 심야에 다니지 않았어요. |

요금과 시간표는 자주 바뀌어서 싣지 않았어요.

## 일정을 짤 때

- 모알보알처럼 세부섬에서도 먼 곳은 차로 3~4시간이 걸려요.
- 도착이 늦은 밤인지 항공권을 확인하세요. 어린아이와 함께라면 카시트가 있는지 물어보고 차를 예약해 두는 편이 좋아요.

## 공식 안내

- [막탄 세부 국제공항](https://mactancebuairport.com)
- [주세부 대한민국 분관](https://overseas.mofa.go.kr/ph-cebu-ko/index.do)

자료를 정리한 날: ${COMPILED_ON}`

const bodyEn = `Cebu’s airport is not in Cebu City, but in Lapu-Lapu City on Mactan Island. It is about 15 km away: 30 minutes to over an hour by road.

## Do this first

> **Decide on your ride before you land.** Prefer an arranged pick-up, a hotel transfer or an official airport taxi. Ignore touts.

## When you land

1. **Know your terminal.** Terminal 1 is domestic and Terminal 2 international.
2. **Have pesos.** You need cash for a taxi.
3. **Follow the signs** to the taxi and bus bay.
4. **In a taxi, insist on the meter.**

## Your choices

| Ride | Good to know |
| --- | --- |
| White taxi | An ordinary metered cab. Taxis run all night. |
| Yellow taxi | The airport taxi. It costs more than a white one. |
| Grab | Has its own pick-up area, and shows the fare in advance. |
| MyBus | Goes to SM City Cebu. In 2020 it did not run overnight. |

Fares and timetables change often, so they are left out.

## When you plan

- Moalboal and other far parts of Cebu take three to four hours by road.
- Check whether your flight lands late at night. With small children, ask about a child seat and book a car ahead.

## Official sources

- [Mactan-Cebu International Airport](https://mactancebuairport.com)
- [Korean Consulate in Cebu](https://overseas.mofa.go.kr/ph-cebu-ko/index.do)

Compiled on ${COMPILED_ON}.`

export const philippinesMactanAirport = {
  ...CATALOG.philippinesMactanAirport,
  hashtags: ['필리핀', '막탄공항', '교통'],
  body,
  bodyEn,
}
