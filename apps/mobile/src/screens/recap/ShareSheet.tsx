import type { Festival } from "@festival/shared/contract/catalog";
import { useRef, useState } from "react";
import { Image, type View } from "react-native";
import { captureRef } from "../../device/capture-view";
import { reportError } from "../../device/crash-reports";
import { shareImage } from "../../device/share-image";
import { NotSavedError } from "../../lib/storage";
import { useOutbox } from "../../offline/outbox/use-outbox";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { showToast } from "../../ui/toast";
import { StoryCard } from "./StoryCard";
import { forOthers, type Story, type StoryPage } from "./story";

export type Destination = "image" | "feed";

interface ShareSheetProps {
  destination: Destination | undefined;
  festival: Festival;
  story: Story;
  page: StoryPage;
  onClose(): void;
}

/** The preview is the very view that is captured, so nothing leaves that was not shown. */
export function ShareSheet({ destination, festival, story, page, onClose }: ShareSheetProps) {
  const outbox = useOutbox();
  const preview = useRef<View>(null);
  const [isBusy, setBusy] = useState(false);
  const isPost = destination === "feed";
  const text = `${festival.name}: ${story.summary}`;
  const { personal } = page;
  const leavesSomethingOut =
    personal && !personal.isShared && (personal.note || personal.companions);

  async function post(uri: string) {
    const size = await new Promise<{ width: number; height: number }>((resolve, reject) =>
      Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
    );
    await outbox.post({ text, photos: [{ uri, ...size }], festival });
    showToast("Added to your feed");
  }

  async function send() {
    setBusy(true);
    try {
      const uri = await captureRef(preview, { format: "jpg", quality: 0.95 });
      await (isPost ? post(uri) : shareImage(uri, story.title));
      onClose();
    } catch (error) {
      const isFull = error instanceof NotSavedError;
      if (!isFull) reportError(error);
      showToast(isFull ? error.message : "Couldn't make the image. Try again.", { tone: "danger" });
    }
    setBusy(false);
  }

  return (
    <Sheet
      open={destination !== undefined}
      onClose={onClose}
      title="Preview"
      footer={<Button label={isPost ? "Post" : "Share"} busy={isBusy} onPress={send} />}
    >
      {isPost && <Text>{text}</Text>}
      {leavesSomethingOut ? (
        <Text variant="caption" tone="quiet">
          Your note and companions are left out, since this set isn't shared.
        </Text>
      ) : null}
      <StoryCard ref={preview} story={story} page={forOthers(page)} />
    </Sheet>
  );
}
