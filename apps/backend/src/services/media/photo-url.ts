import { type SQL, sql } from "drizzle-orm";

const PHOTO_PATH = /^\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** A path, so that it holds whatever address the app reaches the server by. */
export const photoUrlOf = (id: string): string => `/media/${id}`;

export const photoUrlSql = (id: SQL): SQL => sql`('/media/' || ${id})`;

export const photoIdIn = (url: string): string | undefined => PHOTO_PATH.exec(url)?.[1];
