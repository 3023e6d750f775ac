import Check from "lucide-react-native/icons/check";
import { useRef } from "react";
import { type Glyph, Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface SheetAction {
  label: string;
  subtitle?: string;
  icon?: Glyph;
  destructive?: boolean;
  /** Ticked, when the sheet is a choice of one. */
  selected?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  open: boolean;
  onClose(): void;
  title: string;
  actions: readonly SheetAction[];
}

/** An action runs once the sheet has gone, since iOS shows one dialog at a time. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  const chosen = useRef<SheetAction>(undefined);
  function runChosen() {
    chosen.current?.onPress();
    chosen.current = undefined;
  }
  return (
    <Sheet {...sheet} flush onClosed={runChosen}>
      {actions.map((action) => (
        <ListRow
          key={`${action.label}\n${action.subtitle}`}
          title={action.label}
          subtitle={action.subtitle}
          icon={action.icon}
          tone={action.destructive ? "danger" : undefined}
          selected={action.selected}
          detail={action.selected && <Icon icon={Check} tone="accent" />}
          onPress={() => {
            chosen.current = action;
            sheet.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
