import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { LocalPhoto } from "../../offline/photos/photo-folder";
import { JPEG_QUALITY, type PhotoPicker, shrinkEach, shrunkSize } from "./photo-picker";

/** Also turns an iPhone's HEIC, which the server cannot read, into JPEG. */
async function shrink(asset: ImagePicker.ImagePickerAsset): Promise<LocalPhoto> {
  const { width } = shrunkSize(asset);
  const context = ImageManipulator.manipulate(asset.uri);
  try {
    if (width < asset.width) context.resize({ width });
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    context.release();
  }
}

export const photoPicker: PhotoPicker = {
  hasCamera: true,
  async isDenied() {
    const { granted, canAskAgain } = await ImagePicker.getMediaLibraryPermissionsAsync();
    return !granted && !canAskAgain;
  },
  async pick(source, limit) {
    const isCamera = source === "camera";
    const { granted } = await (isCamera
      ? ImagePicker.requestCameraPermissionsAsync()
      : ImagePicker.requestMediaLibraryPermissionsAsync());
    if (!granted) return "denied";
    const { assets } = await (isCamera
      ? ImagePicker.launchCameraAsync({ mediaTypes: ["images"] })
      : ImagePicker.launchImageLibraryAsync({
          mediaTypes: ["images"],
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
          orderedSelection: true,
        }));
    return shrinkEach(assets ?? [], limit, (asset) => asset.fileName, shrink);
  },
  uploadOf: async ({ uri }) => ({ uri, name: "photo.jpg", type: "image/jpeg" }),
};
