/** Tells modals and announcements, which no view can cover, that the app's content is hidden. */

import { createContext } from "react";

export const ContentHiddenContext = createContext(false);
