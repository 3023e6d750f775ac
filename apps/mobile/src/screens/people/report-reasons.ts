import type { ReportReason } from "@festival/shared/contract/moderation";

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: "Spam",
  harassment: "Harassment",
  inappropriate: "Inappropriate",
  other: "Something else",
};
