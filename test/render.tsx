/** Renders the app, or a part of it, on the given services. Each helper waits for start-up. */

import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { act, render, renderHook } from "@testing-library/react-native";
import type { PropsWithChildren, ReactElement } from "react";

import { App } from "@/app/App";
import { AppProviders } from "@/app/AppProviders";
import { RootNavigator } from "@/app/navigation/RootNavigator";
import type { Services } from "@/services/ServicesContext";
import type { RootStackParamList, TabParamList } from "@/types/navigation";

const Stack = createStackNavigator();
const TAB_NAMES: string[] = ["Home", "Shield", "Monitor", "Blog"] satisfies (keyof TabParamList)[];

/** Lets every pending promise of the in-memory fakes settle, with the renders that follow. */
export async function flushPromises() {
  await act(async () => {});
}

async function renderAndFlush(element: ReactElement) {
  render(element);
  await flushPromises();
}

function createWrapper(services: Services) {
  return function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  };
}

/** The whole app, as an entry point starts it. */
export function renderApp(services: Services) {
  return renderAndFlush(<App services={services} />);
}

/** The signed-in app, opened on a tab or on a screen above the tabs. */
export function renderScreen(
  name: keyof TabParamList | keyof RootStackParamList,
  services: Services,
  params?: object,
) {
  const routes = TAB_NAMES.includes(name)
    ? [{ name: "Tabs", params: { screen: name } }]
    : [{ name: "Tabs" }, { name, params }];
  return renderAndFlush(
    <AppProviders services={services}>
      <RootNavigator initialState={{ routes }} />
    </AppProviders>,
  );
}

/** One component under the app's providers, as the only screen of a navigator. */
export function renderWithProviders(element: ReactElement, services: Services) {
  const Wrapper = createWrapper(services);
  return renderAndFlush(<Wrapper>{element}</Wrapper>);
}

export async function renderHookWithProviders<Result>(hook: () => Result, services: Services) {
  const view = renderHook(hook, { wrapper: createWrapper(services) });
  await flushPromises();
  return view;
}
