import { CATALOG, COMPILED_ON } from './catalog'

const body = `일본 가게에서는 엔화만 받아요. 카드를 주로 쓰더라도 현금은 조금 갖고 다니세요.

## 먼저 할 일

> 카드로 낼 때는 꼭 **엔화 결제**를 고르세요. 원화를 고르면 수수료(DCC)가 더 붙어요. 떠나기 전에 카드사에서 해외 원화 결제를 막아 둘 수 있어요.

## 순서대로 준비해요

1. **현금을 마련해요.** 공항, 은행, 환전소와 일부 호텔에서 바꿀 수 있어요. 환율은 곳마다 다르니 비교해 보세요.
2. **모자라면 ATM에서 찾아요.** 세븐일레븐의 세븐은행과 우체국(유초은행) ATM은 해외 카드 대부분을 받아요. 다른 ATM에서는 거절될 수 있어요.
3. **카드와 현금을 나눠 써요.** 호텔과 큰 매장은 카드가 되지만, 작은 가게나 시골에는 현금만 받는 곳이 있어요. 스이카(Suica)와 파스모(PASMO)는 교통편과 일부 가게에서 쓸 수 있어요.
4. **잔돈은 남겨 둬요.** 버스와 자판기에는 동전과 1,000엔 지폐가 필요해요.

## 지폐와 동전

| 종류 | 단위(엔) |
| --- | --- |
| 지폐 | 1,000 · 2,000 · 5,000 · 10,000 |
| 동전 | 1 · 5 · 10 · 50 · 100 · 500 |

## 큰돈은 신고해요

- **일본에 들어가고 나올 때:** 현금, 수표, 유가증권을 합쳐 100만 엔이 넘으면 세관에 신고해요.
- **한국에서 나가고 들어올 때:** 원화까지 모두 합쳐 미화 1만 달러가 넘으면 신고해요. 출국할 때는 보안 검색을 받기 전에 해야 해요.

## 공식 안내

- [일본 세관](https://www.customs.go.jp)
- [한국 관세청](https://www.customs.go.kr)
- [일본정부관광국(JNTO)](https://www.japan.travel)

자료를 정리한 날: ${COMPILED_ON}`

const bodyEn = `Shops in Japan take yen only. Carry some cash, even if you mostly pay by card.

## Do this first

> When you pay by card, always **choose yen**. Choosing won adds a conversion fee (DCC). Korean card issuers let you block won payments abroad before you leave.

## Step by step

1. **Get some cash.** Airports, banks, exchange offices and some hotels change money. Their rates differ, so compare.
2. **Top up at an ATM.** Seven Bank (in 7-Eleven) and Japan Post Bank machines accept most foreign cards. Others may refuse them.
3. **Use both card and cash.** Hotels and large stores take cards, but some small and rural businesses are cash-only. Suica and PASMO cover transport and some shops.
4. **Keep your change.** Buses and vending machines need coins and 1,000-yen notes.

## Notes and coins

| Kind | Yen |
| --- | --- |
| Notes | 1,000 · 2,000 · 5,000 · 10,000 |
| Coins | 1 · 5 · 10 · 50 · 100 · 500 |

## Declare large sums

- **Entering or leaving Japan:** tell customs if your cash, cheques and securities total over 1,000,000 yen.
- **Leaving or entering Korea:** declare a total of over USD 10,000, won included. On departure, do it before security.

## Official sources

- [Japan Customs](https://www.customs.go.jp)
- [Korea Customs Service](https://www.customs.go.kr)
- [Japan National Tourism Organization](https://www.japan.travel)

Compiled on ${COMPILED_ON}.`

export const japanMoney = {
  ...CATALOG.japanMoney,
  hashtags: ['일본', '환전', '엔화'],
  body,
  bodyEn,
}
