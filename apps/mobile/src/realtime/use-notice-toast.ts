import { type Href, router, usePathname } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { currentToast, type Toast } from "../ui/toast";

/** Shows a notice in the app. It goes once its subject is open, whose controls it would cover. */
export function useNoticeToast(): (title: string, href: string) => void {
  const pathname = usePathname();
  const shown = useRef<{ toast: Toast; path: string }>(undefined);

  useEffect(() => {
    const isOpen = pathname === shown.current?.path || pathname === "/notices";
    if (isOpen && currentToast.get() === shown.current?.toast) currentToast.set(null);
  }, [pathname]);

  return useCallback((message, href) => {
    const action = { label: "View", onPress: () => router.navigate(href as Href) };
    shown.current = { toast: { message, action }, path: href.split("?")[0]! };
    currentToast.set(shown.current.toast);
  }, []);
}
