/** Chooses the security tips that match the current risks. */

import type { Risk } from "./health";

const MAX_TIP_COUNT = 3;
const GENERAL_TIPS = ["links", "passwords"] as const;

export type Tip = Risk | (typeof GENERAL_TIPS)[number];

/** Each risk has a tip. Without a risk, the tips cover what a VPN cannot protect against. */
export function selectTips(risks: Risk[]): readonly Tip[] {
  return risks.length > 0 ? risks.slice(0, MAX_TIP_COUNT) : GENERAL_TIPS;
}
