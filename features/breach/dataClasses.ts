/** Interprets the breach source's data classes, which are English names such as "Passwords". */

import strings from "@/locales/en/breach.json";

/** Most urgent first. The source keeps adding classes, so each rule matches words, not names. */
const ADVICE_RULES = [
  { advice: "password", pattern: /password|auth token|\bpins?\b|mnemonic/i },
  { advice: "payment", pattern: /credit card|bank account|payment|financial|account balance/i },
  {
    advice: "identity",
    pattern: /social security|government issued|passport|driver's licen|taxation/i,
  },
  { advice: "securityQuestions", pattern: /security question|maiden name/i },
  { advice: "phone", pattern: /phone number|\b(imei|imsi)\b/i },
  { advice: "personal", pattern: /physical address|of birth/i },
] as const;

export type Advice = (typeof ADVICE_RULES)[number]["advice"] | "phishing";

/** Every breach exposes the address itself, so the advice always ends with `phishing`. */
export function selectAdvice(dataClasses: string[]): Advice[] {
  const matchingRules = ADVICE_RULES.filter(({ pattern }) =>
    dataClasses.some((dataClass) => pattern.test(dataClass)),
  );
  return [...matchingRules.map(({ advice }) => advice), "phishing"];
}

/** The common classes are translated; the others are shown as the source names them. */
export function isTranslatedDataClass(
  dataClass: string,
): dataClass is keyof typeof strings.dataClasses {
  return Object.hasOwn(strings.dataClasses, dataClass);
}
