/** A phone's language settings. A reload applies the direction that was set before it. */

import type { Direction } from "@/lib/i18n/languages";
import type { LocaleService } from "@/services/locale.service";

export function createFakeLocale() {
  let direction: Direction = "ltr";
  let nextDirection: Direction = "ltr";
  return {
    getLanguageTags: jest.fn(() => ["en-US"]),
    getDirection: (): Direction => direction,
    setDirection: (value) => {
      nextDirection = value;
    },
    reloadApp: jest.fn(async () => {
      direction = nextDirection;
    }),
  } satisfies LocaleService;
}
