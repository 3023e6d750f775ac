import type { Stage } from "@festival/shared/contract/catalog";
import type { FestivalBrief } from "@festival/shared/contract/festival-brief";

export interface WaitingPhoto {
  /** In the folder of waiting photos. */
  name: string;
  width: number;
  height: number;
  /** Set once it is uploaded, so that a retry does not send it again. */
  url?: string;
}

export interface PostTags {
  festival: Pick<FestivalBrief, "id" | "name"> | null;
  stage: Pick<Stage, "id" | "name"> | null;
}

export interface PostLetter extends PostTags {
  kind: "post";
  id: string;
  text: string;
  photos: WaitingPhoto[];
  createdAt: string;
}

export interface ReplyLetter {
  kind: "reply";
  id: string;
  postId: string;
  text: string;
  createdAt: string;
}

/** One write that waits in the outbox. */
export type Letter =
  | PostLetter
  | ReplyLetter
  | { kind: "reaction"; postId: string; reacted: boolean; updatedAt: string }
  | { kind: "delete-post"; postId: string }
  | { kind: "delete-reply"; postId: string; replyId: string };

export const isWholeLetter = (letter: Letter): boolean =>
  letter.kind === "post"
    ? typeof letter.text === "string" && Array.isArray(letter.photos)
    : typeof letter.postId === "string";
