/** Every string of the app, by language and namespace. English is the source. */

import { namespaces as ar } from "./ar";
import { namespaces as de } from "./de";
import { namespaces as en } from "./en";
import { namespaces as es } from "./es";
import { namespaces as fr } from "./fr";
import { namespaces as hi } from "./hi";
import { namespaces as it } from "./it";
import { namespaces as ja } from "./ja";
import { namespaces as ko } from "./ko";
import { namespaces as nl } from "./nl";
import { namespaces as pt } from "./pt";
import { namespaces as ru } from "./ru";
import { namespaces as zh } from "./zh";

export const resources = { ar, de, en, es, fr, hi, it, ja, ko, nl, pt, ru, zh };
