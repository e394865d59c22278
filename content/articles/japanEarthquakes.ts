import { CATALOG, COMPILED_ON } from './catalog'

const body = `일본의 긴급지진속보는 강한 흔들림이 오기 겨우 몇 초 전에 휴대전화, TV, 라디오로 울려요. 진앙 가까이에서는 흔들림보다 늦을 수도 있어요.

## 먼저 할 일

> **튼튼한 탁자 밑에서 머리를 보호하세요.** 밖으로 뛰어나가거나 무리해서 불을 끄려 하지 마세요.

## 흔들리는 동안

- **길에서는** 블록 담, 자판기, 유리, 간판에서 떨어지세요.
- **엘리베이터에서는** 모든 층을 누르고, 처음 서는 층에서 내리세요.
- **전철과 버스에서는** 손잡이나 기둥을 꼭 잡으세요.

## 흔들림이 멎으면

1. **바닷가라면 바로 높은 곳으로 가요.** 강한 흔들림이나 길고 느린 흔들림이 곧 대피 신호예요. 쓰나미는 여러 번 밀려오니 경보가 풀릴 때까지 내려오지 마세요.
2. **나갈 길을 확보해요.**
3. **여진에 대비하고** 직원의 안내를 따르세요.

## 도움을 청할 곳

- 구급차와 소방은 [119](tel:119), 경찰은 [110](tel:110)이에요.
- 일본정부관광국 콜센터 [050-3816-2787](tel:05038162787)은 24시간 한국어로 답해요. 일본 밖에서는 [+81-50-3816-2787](tel:+815038162787)로 거세요.

콜센터 번호는 2020년 자료에서 가져왔어요. 재난 알림을 한국어로 보내 주는 **Safety tips** 앱도 떠나기 전에 설치해 두세요.

## 공식 안내

- [일본 기상청: 긴급지진속보가 울리면](https://www.data.jma.go.jp/eew/data/nc/koudou/koudou.html)
- [일본 기상청: 쓰나미에서 몸을 지키려면](https://www.data.jma.go.jp/eqev/data/tsunami_bosai/index.html)
- [일본 관광청: 여행자 안내](https://www.mlit.go.jp/kankocho/en/shisaku/kokusai/traveltojapan.html)

자료를 정리한 날: ${COMPILED_ON}`

const bodyEn = `Japan’s early warning sounds on phones, TV and radio only seconds before strong shaking. Near the epicentre, the shaking can come first.

## Do this first

> **Protect your head under a sturdy table.** Do not rush outside, or struggle to put out a flame.

## While it shakes

- **In the street,** keep away from block walls, vending machines, glass and signs.
- **In a lift,** press every floor and get out at the first stop.
- **On a train or bus,** hold a strap or rail.

## When it stops

1. **By the sea, go to high ground at once.** Strong shaking, or long and slow shaking, is itself the signal. Tsunami waves repeat, so stay up there until the warning is lifted.
2. **Secure a way out.**
3. **Expect aftershocks,** and do as staff tell you.

## Who to call

- Ambulance and fire are [119](tel:119), and police is [110](tel:110).
- JNTO’s 24-hour visitor hotline answers in Korean: [050-3816-2787](tel:05038162787), or [+81-50-3816-2787](tel:+815038162787) from abroad.

The hotline number comes from a 2020 source. Before you leave, install the **Safety tips** app, which sends disaster alerts in Korean.

## Official sources

- [Japan Meteorological Agency: when the warning sounds](https://www.data.jma.go.jp/eew/data/nc/koudou/koudou.html)
- [Japan Meteorological Agency: tsunami safety](https://www.data.jma.go.jp/eqev/data/tsunami_bosai/index.html)
- [Japan Tourism Agency: for travellers](https://www.mlit.go.jp/kankocho/en/shisaku/kokusai/traveltojapan.html)

Compiled on ${COMPILED_ON}.`

export const japanEarthquakes = {
  ...CATALOG.japanEarthquakes,
  hashtags: ['일본', '지진', '쓰나미'],
  body,
  bodyEn,
}
