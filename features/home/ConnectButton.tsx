/** The large round button. Its ring and color show the state, and a press takes the next action. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useConnectFlow } from "@/features/tunnel/ConnectFlowProvider";
import { useTunnel } from "@/features/tunnel/TunnelProvider";
import { useIsOnline } from "@/features/tunnel/useIsOnline";
import { useStateAppearance } from "@/features/tunnel/useStateAppearance";
import { motion, radius, useTheme } from "@/theme";
import { Icon, ProgressRing, SpringPressable } from "@/ui";

const RING_SIZE = 132;
const DISC_SIZE = 100;
const SPINNER_PROGRESS = 0.3;

export function ConnectButton(): ReactNode {
  const { t } = useTranslation("tunnel");
  const { tones } = useTheme();
  const { canConnect, connect, disconnect, isPreparing } = useConnectFlow();
  const state = useTunnel(({ status }) => status.state);
  const stateTone = useStateAppearance().tone;
  const isOnline = useIsOnline();

  const isOff = state === "disconnected";
  const isSpinning =
    isPreparing || (isOnline && (state === "connecting" || state === "reconnecting"));
  const restingProgress = isOff || !isOnline ? 0 : 1;
  const tone = isOff && isOnline ? "brand" : stateTone;
  const { accent, onAccent } = tones[tone];
  const discStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(accent, { duration: motion.durationMs }),
  }));

  return (
    <SpringPressable
      aria-label={t(canConnect ? "action.connect" : "action.disconnect")}
      aria-busy={isPreparing}
      disabled={isPreparing}
      onPress={canConnect ? connect : disconnect}
      style={styles.button}
    >
      <ProgressRing
        size={RING_SIZE}
        tone={tone}
        spinning={isSpinning}
        progress={isSpinning ? SPINNER_PROGRESS : restingProgress}
      >
        <Animated.View style={[styles.disc, discStyle]}>
          <Icon name={state === "blocked" ? "refresh" : "power"} size="xl" color={onAccent} />
        </Animated.View>
      </ProgressRing>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center" },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
