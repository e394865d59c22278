import { CATALOG, COMPILED_ON } from './catalog'

const body = `필리핀에 들어가려면 온라인 입국 신고인 이트래블(eTravel)을 미리 등록해야 해요. 아이도 예외가 아니에요.

## 먼저 할 일

> **도착 전 72시간 안에** [etravel.gov.ph](https://etravel.gov.ph)나 eGovPH 앱에서 등록하세요. 등록은 **무료**예요. 필리핀 이민국은 돈을 받는 사이트는 사기라고 경고해요.

## 순서대로 해요

1. **준비물을 꺼내 둬요.** 여권, 항공편, 숙소 주소, 이메일이 필요해요.
2. **가족 모두를 등록해요.** 한 사람이 아이를 포함한 가족 몫을 함께 할 수 있어요.
3. **세관 신고까지 마쳐요.** 휴대품 신고가 이트래블에 들어 있어요.
4. **QR 코드를 저장해요.** 공항에서 여권과 함께 보여 주세요.

외국인 관광객은 입국할 때만 등록한다는 안내가 많지만, 출국할 때도 필요하다는 안내도 있어요. 돌아오기 전에 공식 사이트에서 확인하세요.

## 현금을 많이 가져간다면

- 외화가 미화 1만 달러를 넘으면 신고해요.
- 5만 페소를 넘으면 필리핀 중앙은행의 사전 허가도 필요해요.

## 부모 없이 가는 아이라면

만 15세 미만의 외국인 아이가 부모와 함께 가지도, 현지에서 부모를 만나지도 않는다면 **WEG(Waiver of Exclusion Ground)** 허가가 필요해요. 할머니, 할아버지와 가는 여행도 여기에 해당해요.

## 대사관에 따로 확인하세요

- 이트래블과 별개로 비자가 필요한지, 비자 없이 며칠까지 머물 수 있는지
- 여권 유효기간이 얼마나 남아야 하고, 출국 항공권이 있어야 하는지
- 아이와 성이 다른 부모는 영문 가족관계증명서가 필요한지

## 공식 안내

- [이트래블](https://etravel.gov.ph)
- [필리핀 이민국](https://immigration.gov.ph)
- [주필리핀 대한민국 대사관](https://overseas.mofa.go.kr/ph-ko/index.do)

자료를 정리한 날: ${COMPILED_ON}`

const bodyEn = `Before you enter the Philippines, register with eTravel, its online entry declaration. Children need it too.

## Do this first

> Register **within the 72 hours before you arrive**, at [etravel.gov.ph](https://etravel.gov.ph) or in the eGovPH app. It is **free**. Immigration warns that sites which charge for it are scams.

## Step by step

1. **Have your details ready:** passport, flight, hotel address and e-mail.
2. **Register the whole family.** One person can do it for everyone, children included.
3. **Finish the customs part.** The baggage declaration is in the same form.
4. **Save the QR code.** Show it with your passport at the airport.

Most guides say that foreign tourists register for arrival only, but one says for departure too. Check the portal before you fly home.

## If you carry a lot of cash

- Declare foreign currency over USD 10,000.
- Over PHP 50,000 also needs the central bank’s permission in advance.

## If a child travels without a parent

A foreign child under 15 who is neither with a parent nor joining one needs a **Waiver of Exclusion Ground (WEG)**. That includes trips with grandparents.

## Ask the embassy

- Whether you need a visa as well as eTravel, and how long you may stay without one
- How long your passport must be valid, and whether you need an onward ticket
- Whether a parent with a different surname from the child needs an English family certificate

## Official sources

- [eTravel](https://etravel.gov.ph)
- [Philippine Bureau of Immigration](https://immigration.gov.ph)
- [Korean Embassy in the Philippines](https://overseas.mofa.go.kr/ph-ko/index.do)

Compiled on ${COMPILED_ON}.`

export const philippinesEtravel = {
  ...CATALOG.philippinesEtravel,
  hashtags: ['필리핀', '이트래블', '입국신고'],
  body,
  bodyEn,
}
