/** The root component. The splash stays until fonts and stored state decide the first screen. */

import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";

import type { Services } from "@/services/ServicesContext";
import { useAppFonts } from "@/theme";

import { AppProviders } from "./AppProviders";
import { RootNavigator } from "./navigation/RootNavigator";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const areFontsLoaded = useAppFonts();
  if (!areFontsLoaded) return null;

  return (
    <AppProviders services={services}>
      <RootNavigator onReady={SplashScreen.hide} />
    </AppProviders>
  );
}
