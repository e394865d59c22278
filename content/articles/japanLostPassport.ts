import { CATALOG, COMPILED_ON } from './catalog'

const body = `일본에서 여권을 잃어버려도 긴급여권을 받아 돌아올 수 있어요. 경찰에 먼저, 그다음 영사관에 가세요.

## 먼저 할 일

> **한 번 더 찾아보세요.** 영사관에 분실 신고를 하면 여권은 그 즉시 무효가 되고 인터폴에도 통보돼요. 나중에 찾아도 다시 쓸 수 없어요.

## 순서대로 해요

1. **경찰에 신고해요.** 가까운 경찰서나 파출소(交番, 고반)에 분실 신고를 하고 접수증을 받아 두세요.
2. **찾아갈 공관을 확인해요.** 도쿄의 대사관 영사부나 총영사관으로 가요. 가장 가까운 곳과 업무 시간은 대사관 누리집에서 확인하세요.
3. **직접 가서 긴급여권을 신청해요.** 신청서는 창구에 있어요.
4. **귀국편을 살펴요.** 창구는 평일에 열고, 2024년 도쿄에서는 근무일로 1~2일이 걸린다고 안내했어요. 항공편을 바꿔야 할 수도 있어요.

## 챙겨 갈 것

- 경찰에서 받은 접수증
- 한국 신분증이나 그 사본
- 여권용 사진
- 수수료(엔화 현금)
- 귀국 항공권(있다면)
- 만 18세 미만이라면 법정대리인의 동의

이 절차와 준비물은 여행자 후기를 바탕으로 정리했어요. 가기 전에 공관에 한 번 더 확인하세요.

## 이럴 때는요

- **주말이에요.** 주말 발급은 서류로 증명할 수 있는 인도적 긴급 상황에만 해 줘요.
- **전에도 여러 번 잃어버렸어요.** 긴급여권이 나오지 않을 수 있어요.
- **돈까지 잃어버렸어요.** 가족이 외교부 계좌에 입금하면 공관에서 현금을 내주는 **신속해외송금**을 이용할 수 있어요.

## 공식 안내

- [외교부 여권안내](https://www.passport.go.kr)
- [주일본 대한민국 대사관](https://overseas.mofa.go.kr/jp-ko/index.do)
- [외교부 해외안전여행](https://www.0404.go.kr)

자료를 정리한 날: ${COMPILED_ON}`

const bodyEn = `Lose a Korean passport in Japan and you can still get home on an emergency one. Go to the police first, then to the consulate.

## Do this first

> **Search once more.** Reporting the loss to the consulate cancels the passport at once and for good, and Interpol is told. You cannot use it again if it turns up.

## Step by step

1. **Tell the police.** Report the loss at a police station or police box (交番, kōban), and keep the receipt.
2. **Find your mission.** You need the embassy’s consular section in Tokyo, or a consulate. Check the embassy’s site for the nearest one and its hours.
3. **Apply in person for an emergency passport (긴급여권).** The forms are at the counter.
4. **Look at your flight home.** Counters open on weekdays, and in 2024 Tokyo quoted one to two working days. You may have to change your flight.

## What to bring

- The police receipt
- Korean ID, or a copy
- A passport photo
- The fee, in yen cash
- Your return ticket, if you have one
- For anyone under 18, a legal guardian’s consent

These steps and this list rest on travellers’ accounts. Confirm them with the mission before you go.

## What if…

- **It is the weekend.** Weekend issue is only for humanitarian emergencies that you can document.
- **You have often lost a passport.** You may be refused an emergency one.
- **Your money is gone too.** Family can pay into a foreign ministry account, and the mission hands you the cash. Ask for **신속해외송금**.

## Official sources

- [Korean passport service](https://www.passport.go.kr)
- [Korean Embassy in Japan](https://overseas.mofa.go.kr/jp-ko/index.do)
- [Korean foreign ministry: travel safety](https://www.0404.go.kr)

Compiled on ${COMPILED_ON}.`

export const japanLostPassport = {
  ...CATALOG.japanLostPassport,
  hashtags: ['일본', '여권분실', '긴급여권'],
  body,
  bodyEn,
}
