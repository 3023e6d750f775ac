import { createPost } from "@festival/shared/contract/posts";
import { LIMITS } from "@festival/shared/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useIsReachable } from "../../api/use-api";
import { useNow } from "../../api/use-now";
import type { PostTags } from "../../offline/outbox/letters";
import type { PostDraft } from "../../offline/outbox/outbox";
import { useOutbox } from "../../offline/outbox/use-outbox";
import { useFestival } from "../../offline/react/use-downloads";
import { useMyFestivals } from "../../offline/react/use-plans";
import { Button } from "../../ui/Button";
import { FormField } from "../../ui/FormField";
import { Header } from "../../ui/Header";
import { space } from "../../ui/metrics";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { useAskBeforeLeaving } from "../../ui/use-ask-before-leaving";
import { CharactersLeft } from "../posts/CharactersLeft";
import { orToast } from "../posts/or-toast";
import { festivalImAt } from "./nearest-festivals";
import { PhotoTray } from "./PhotoTray";
import type { StoredDraft } from "./stored-draft";
import { TagPicker } from "./TagPicker";
import { hasContent, useDraft } from "./use-draft";

const postForm = createPost.body.pick({ text: true });

const leave = () => (router.canGoBack() ? router.back() : router.replace("/feed"));

export function ComposerScreen() {
  const { festival, edit } = useLocalSearchParams<{ festival?: string; edit?: string }>();
  const { opening, stored } = useDraft(edit);
  if (!opening) return <Screen />;
  return <Composer {...opening} stored={stored} festivalId={festival} />;
}

interface ComposerProps {
  draft: PostDraft | null;
  stored: StoredDraft;
  festivalId?: string;
  editId?: string;
}

/** Until the user chooses, the festival is the one they came from, or else the one they are at. */
function useTags({ draft, festivalId }: ComposerProps) {
  const linked = useFestival(festivalId).festival;
  const here = festivalImAt(useMyFestivals(), useNow());
  const [chosen, setChosen] = useState<PostTags | null>(
    draft && { festival: draft.festival ?? null, stage: draft.stage ?? null },
  );
  const suggested = festivalId ? linked : here;
  const festival = suggested ? { id: suggested.id, name: suggested.name } : null;
  return [chosen ?? { festival, stage: null }, setChosen] as const;
}

function Composer(props: ComposerProps) {
  const { draft, stored, editId } = props;
  const outbox = useOutbox();
  const isReachable = useIsReachable();
  const [tags, setTags] = useTags(props);
  const [photos, setPhotos] = useState(draft?.photos ?? []);
  const [isPicking, setPicking] = useState(false);
  const [isPosted, setPosted] = useState(false);
  const form = useForm({
    resolver: zodResolver(postForm),
    defaultValues: { text: draft?.text ?? "" },
  });
  const text = form.watch("text");

  // A failed post stays whole in the outbox while it is edited, so it needs no draft.
  const keepsDraft = useRef(!editId);
  function forgetDraft() {
    if (keepsDraft.current) stored.clear().catch(() => {});
    keepsDraft.current = false;
  }
  useEffect(() => {
    if (keepsDraft.current) stored.save({ text, photos, ...tags }).catch(() => {});
  }, [stored, text, photos, tags]);

  const hasUnsaved = editId
    ? text !== draft?.text || photos !== draft.photos
    : hasContent({ text, photos });
  useAskBeforeLeaving(
    hasUnsaved && !isPosted,
    {
      title: editId ? "Discard your changes?" : "Discard this post?",
      confirmLabel: "Discard",
      cancelLabel: "Keep writing",
      destructive: true,
    },
    forgetDraft,
  );
  useEffect(() => {
    if (isPosted) leave();
  }, [isPosted]);

  const submit = form.handleSubmit(async (values) => {
    if (!(await orToast(outbox.post({ ...values, ...tags, photos }, editId)))) return;
    setPosted(true);
    forgetDraft();
  });

  return (
    <Screen
      scroll
      header={
        <Header
          back={leave}
          title={editId ? "Edit post" : "New post"}
          actions={
            <Button
              label="Post"
              busy={form.formState.isSubmitting || isPosted}
              disabled={isPicking}
              style={styles.post}
              onPress={() => submit()}
            />
          }
        />
      }
    >
      <View style={styles.writing}>
        <FormField
          control={form.control}
          name="text"
          label="What's happening?"
          placeholder={
            tags.festival ? `Tell your friends about ${tags.festival.name}` : "Tell your friends"
          }
          multiline
          autoFocus
          style={styles.text}
        />
        <CharactersLeft text={text} most={LIMITS.postLength} />
      </View>
      <PhotoTray
        photos={photos}
        onAdd={(added) => setPhotos((before) => [...before, ...added])}
        onRemove={(photo) => setPhotos(photos.filter((each) => each !== photo))}
        isPicking={isPicking}
        setPicking={setPicking}
      />
      <TagPicker tags={tags} onChange={setTags} />
      <Text variant="caption" tone="quiet">
        Only your friends see your posts.
        {!isReachable && " This one will send by itself when you have signal."}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  post: { minHeight: 44, minWidth: 76 },
  writing: { gap: space.xs },
  text: { minHeight: 132 },
});
