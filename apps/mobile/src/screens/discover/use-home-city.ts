import { z } from "zod";
import { useRemembered } from "./use-remembered";

const homeSchema = z.object({ name: z.string(), lat: z.number(), lng: z.number() });
export type HomeCity = z.infer<typeof homeSchema>;

/** Asked for once, and kept on the device. */
export const useHomeCity = () => useRemembered("home-city", homeSchema);
