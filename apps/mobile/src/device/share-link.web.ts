import { showToast } from "../ui/toast";

/** The browser's share sheet where it has one; else copies the link, or at least shows it. */
export async function shareLink({ title, url }: { title: string; url: string }): Promise<void> {
  try {
    if (navigator.share) return await navigator.share({ title, url });
    await navigator.clipboard.writeText(url);
    showToast("Link copied");
  } catch (error) {
    if ((error as Error).name !== "AbortError") showToast(url);
  }
}
