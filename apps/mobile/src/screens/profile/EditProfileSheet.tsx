import { displayNameField, updateMe } from "@festival/shared/contract/accounts";
import { uploadPhoto } from "@festival/shared/contract/posts";
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { useApi } from "../../api/use-api";
import { useApiForm } from "../../api/use-api-form";
import { photoPicker } from "../../device/photos/picker";
import type { LocalPhoto } from "../../offline/photos/photo-folder";
import { useAccount, useUserScope } from "../../session/use-account";
import { Avatar } from "../../ui/Avatar";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { confirmDiscard } from "../../ui/confirm";
import { FormField } from "../../ui/FormField";
import { space } from "../../ui/metrics";
import { SectionHeading } from "../../ui/SectionHeading";
import { Sheet } from "../../ui/Sheet";
import { GenrePicker } from "../genres/GenrePicker";
import { PersonAvatar, personHue } from "../people/PersonAvatar";

const PHOTO_SIZE = 64;
const PHOTOS_DENIED = "Allow access to photos in your phone's settings to choose one.";

const profileForm = z.object({ displayName: displayNameField, genres: z.array(z.string()) });

/** Open from when it is mounted until `onClosed`. */
export function EditProfileSheet({ onClosed }: { onClosed(): void }) {
  const api = useApi();
  const me = useAccount();
  const { setAccount } = useUserScope();
  const [isOpen, setOpen] = useState(true);
  // Undefined keeps the present photo, and null removes it.
  const [photo, setPhoto] = useState<LocalPhoto | null>();
  const [photoProblem, setPhotoProblem] = useState<string>();

  const { form, control, submit, isSubmitting, failure } = useApiForm(profileForm, {
    defaultValues: { displayName: me.displayName, genres: me.genres },
    async onSubmit(values) {
      const avatarUrl =
        photo &&
        (await api.call(uploadPhoto, { body: { file: await photoPicker.uploadOf(photo) } })).url;
      await setAccount(await api.call(updateMe, { body: { ...values, avatarUrl } }));
      setOpen(false);
    },
  });
  const genres = useController({ control, name: "genres" }).field;
  const isChanged = form.formState.isDirty || photo !== undefined;
  const hasPhoto = photo === undefined ? me.avatarUrl !== null : photo !== null;

  async function choosePhoto() {
    const picked = await photoPicker.pick("library", 1);
    if (picked === "denied") return setPhotoProblem(PHOTOS_DENIED);
    setPhotoProblem(picked.refusals[0]);
    if (picked.photos[0]) setPhoto(picked.photos[0]);
  }

  return (
    <Sheet
      tall
      title="Edit profile"
      open={isOpen}
      onClose={async () => (!isChanged || (await confirmDiscard())) && setOpen(false)}
      onClosed={onClosed}
      footer={
        <>
          {failure && <Banner tone="danger" message={failure} />}
          <Button label="Save" busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <View style={styles.photo}>
        {photo === undefined ? (
          <PersonAvatar person={me} size={PHOTO_SIZE} />
        ) : (
          <Avatar
            name={me.displayName}
            hue={personHue(me)}
            size={PHOTO_SIZE}
            photo={photo && { uri: photo.uri }}
          />
        )}
        <Button variant="text" label="Choose photo" onPress={choosePhoto} />
        {hasPhoto && <Button variant="text" label="Remove photo" onPress={() => setPhoto(null)} />}
      </View>
      {photoProblem && <Banner tone="danger" message={photoProblem} />}
      <FormField control={control} name="displayName" label="Name" autoComplete="name" />
      <View>
        <SectionHeading quiet title="Favourite genres" />
        <GenrePicker value={genres.value} onChange={genres.onChange} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.lg },
});
