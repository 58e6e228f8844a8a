/** The four tabs. */

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BlogScreen } from "@/app/screens/BlogScreen";
import { HomeScreen } from "@/app/screens/HomeScreen";
import { MonitorScreen } from "@/app/screens/MonitorScreen";
import { ShieldScreen } from "@/app/screens/ShieldScreen";
import { spacing, useTheme } from "@/theme";
import type { TabParamList } from "@/types/navigation";
import { type IconName, Text } from "@/ui";

import { TAB_ICON_SIZE, TabIcon } from "./TabIcon";

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 64;

/** The bar's height is fixed. On iOS, a long press shows the label in the large content viewer. */
const MAX_LABEL_FONT_SCALE = 1.3;

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: "home-variant", inactive: "home-variant-outline" },
  Shield: { active: "shield-check", inactive: "shield-check-outline" },
  Monitor: { active: "chart-box", inactive: "chart-box-outline" },
  Blog: { active: "newspaper-variant", inactive: "newspaper-variant-outline" },
};

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ navigation, route }) => {
        // The bar draws each icon both focused and unfocused, so its `focused` prop never changes.
        const { routes, index } = navigation.getState();
        const isActive = routes[index]?.key === route.key;
        const icon = TAB_ICONS[route.name][isActive ? "active" : "inactive"];
        const title = t(`tabs.${route.name}`);
        return {
          title,
          headerShown: false,
          tabBarAccessibilityLabel: title,
          tabBarStyle: {
            height: TAB_BAR_HEIGHT + insets.bottom,
            paddingTop: spacing.xxs,
            backgroundColor: colors.surface,
            borderColor: colors.border,
            elevation: 0,
          },
          tabBarLabelPosition: "below-icon",
          tabBarIconStyle: TAB_ICON_SIZE,
          tabBarIcon: () => <TabIcon icon={icon} isActive={isActive} />,
          tabBarLabel: () => (
            <Text
              variant="tabLabel"
              color={isActive ? "brand" : "secondary"}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={{ marginTop: spacing.xxs }}
            >
              {title}
            </Text>
          ),
        };
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Shield" component={ShieldScreen} />
      <Tab.Screen name="Monitor" component={MonitorScreen} />
      <Tab.Screen name="Blog" component={BlogScreen} />
    </Tab.Navigator>
  );
}
