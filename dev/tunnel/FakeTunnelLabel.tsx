/** Marks the app as running on the fake tunnel. A press opens the picker of scripted situations. */

import { type ReactNode, useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import type { FakeTunnel } from "@/test/fakes/fakeTunnel";

import { SCENARIOS } from "./scenarios";

export function FakeTunnelLabel({ tunnel }: { tunnel: FakeTunnel }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.overlay}>
      <Pressable role="button" hitSlop={12} onPress={() => setIsOpen(!isOpen)} style={styles.panel}>
        <Text allowFontScaling={false} style={styles.label}>
          Fake tunnel: no traffic is protected
        </Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={[styles.panel, styles.picker]}>
          {Object.entries(SCENARIOS).map(([name, applyScenario]) => (
            <Pressable
              key={name}
              role="button"
              onPress={() => {
                applyScenario(tunnel);
                setIsOpen(false);
              }}
            >
              <Text style={styles.option}>{name}</Text>
            </Pressable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

// The label is outside the app's providers, and is meant to look foreign to its theme.
const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    top: initialWindowMetrics?.insets.top ?? 0,
    width: "100%",
    alignItems: "center",
    pointerEvents: "box-none",
    gap: 4,
  },
  panel: { borderRadius: 8, backgroundColor: "#6B21A8" },
  picker: { maxHeight: 440 },
  label: { paddingHorizontal: 10, color: "white", fontSize: 10, fontWeight: "600" },
  option: { padding: 12, color: "white", fontSize: 15 },
});
