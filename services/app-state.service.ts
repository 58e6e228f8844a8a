/** Whether the app is in the foreground. */

import { AppState, type AppStateStatus } from "react-native";

export interface AppStateService {
  getStatus: () => AppStateStatus;
  /** Returns a function that removes `listener`. */
  onChange: (listener: (status: AppStateStatus) => void) => () => void;
}

export function createAppStateService(): AppStateService {
  return {
    getStatus: () => AppState.currentState,
    onChange: (listener) => {
      const subscription = AppState.addEventListener("change", listener);
      return () => subscription.remove();
    },
  };
}
