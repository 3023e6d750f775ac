import { replyTextField } from "@festival/shared/contract/posts";
import { LIMITS } from "@festival/shared/limits";
import Send from "lucide-react-native/icons/send-horizontal";
import { type Ref, useState } from "react";
import { Platform, StyleSheet, type TextInput } from "react-native";
import { useOutbox } from "../../offline/outbox/use-outbox";
import { IconButton } from "../../ui/IconButton";
import { Input } from "../../ui/Input";
import { CharactersLeft } from "./CharactersLeft";
import { orToast } from "./or-toast";

/** The web does not know `submitBehavior`. */
const WEB_SENDS_ON_ENTER = Platform.OS === "web" && { blurOnSubmit: true };

interface ReplyFieldProps {
  postId: string;
  text: string;
  autoFocus: boolean;
  onChangeText(text: string): void;
  onSent(): void;
  ref: Ref<TextInput>;
}

export function ReplyField({
  postId,
  text,
  autoFocus,
  onChangeText,
  onSent,
  ref,
}: ReplyFieldProps) {
  const outbox = useOutbox();
  const [isSaving, setSaving] = useState(false);
  const reply = replyTextField.safeParse(text).data;

  async function send() {
    if (!reply || isSaving) return;
    setSaving(true);
    if (await orToast(outbox.reply(postId, reply))) onSent();
    setSaving(false);
  }

  return (
    <>
      <CharactersLeft text={text} most={LIMITS.replyLength} />
      <Input
        ref={ref}
        aria-label="Write a reply"
        placeholder="Write a reply"
        value={text}
        onChangeText={onChangeText}
        invalid={text.trim() !== "" && !reply}
        autoFocus={autoFocus}
        multiline
        {...WEB_SENDS_ON_ENTER}
        style={styles.field}
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={send}
        trailing={
          <IconButton
            icon={Send}
            label="Send reply"
            tone="accent"
            disabled={!reply}
            onPress={send}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  // It grows with its text, as a phone's field does by itself.
  field: {
    minHeight: 46,
    maxHeight: 132,
    ...Platform.select<object>({ web: { fieldSizing: "content" } }),
  },
});
