import type { Festival } from "@festival/shared/contract/catalog";
import { router } from "expo-router";
import Tent from "lucide-react-native/icons/tent";
import type { SheetAction } from "../../ui/ActionSheet";

/** For the menu of a card that is about a festival. */
export const openFestivalAction = ({ id, name }: Pick<Festival, "id" | "name">): SheetAction => ({
  label: `Open ${name}`,
  icon: Tent,
  onPress: () => router.push(`/festival/${id}`),
});
