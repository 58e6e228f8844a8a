/** Every string of the app, by language and namespace. English is the source. */

import { namespaces as en } from "./en";

export const resources = { en };
