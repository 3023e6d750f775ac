import { StyleSheet, View } from "react-native";
import { launcher } from "../../device/app-icon";
import { reportError } from "../../device/crash-reports";
import { useChangeSettings, useSettings } from "../../settings/use-settings";
import { AppMark } from "../../ui/AppMark";
import { confirm } from "../../ui/confirm";
import { radius } from "../../ui/metrics";
import { Segmented } from "../../ui/Segmented";
import { ACCENTS, type Accent } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import { AccentChoice } from "./AccentChoice";
import { Section } from "./Section";

const THEMES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function AppearanceSettings() {
  const { theme, accent, appIcon } = useSettings();
  const change = useChangeSettings();

  async function chooseIcon(icon: Accent) {
    if (!launcher.canChangeIcon())
      return showToast("The icon can't be changed in this build of the app");
    const question = {
      title: "Change the icon?",
      message: "The app closes to change it. Open it again from the new icon.",
      confirmLabel: "Change",
    };
    if (launcher.closesApp && !(await confirm(question))) return;
    try {
      // Saved first, since the app may be gone a moment later.
      if (await change({ appIcon: icon })) await launcher.changeIcon(icon);
    } catch (error) {
      reportError(error);
      change({ appIcon });
      showToast("The icon didn't change. Try again.", { tone: "danger" });
    }
  }

  return (
    <>
      <Section title="Theme">
        <Segmented
          label="Theme"
          options={THEMES}
          value={theme}
          onChange={(value) => change({ theme: value })}
        />
      </Section>
      <Section title="Accent">
        <AccentChoice
          label="Accent"
          value={accent}
          onChange={(value) => change({ accent: value })}
          cornerRadius={radius.pill}
          picture={(each) => (
            <View style={[styles.swatch, { backgroundColor: ACCENTS[each].fill }]} />
          )}
        />
      </Section>
      <Section title="App icon">
        <AccentChoice
          label="Icon"
          value={appIcon}
          onChange={chooseIcon}
          cornerRadius={15}
          picture={(each) => <AppMark accent={each} size={48} />}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ swatch: { width: 36, height: 36, borderRadius: radius.pill } });
