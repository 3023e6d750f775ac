import type { LatLng } from "@festival/shared/geo";
import { Platform } from "react-native";

/** Phones look the place up by name, since a festival's position may be only its town's. */
export function mapLink(place: string, { lat, lng }: LatLng): string {
  const name = encodeURIComponent(place);
  return Platform.select({
    ios: `https://maps.apple.com/?q=${name}&sll=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${name}`,
    default: `https://www.openstreetmap.org/#map=13/${lat}/${lng}`,
  });
}
