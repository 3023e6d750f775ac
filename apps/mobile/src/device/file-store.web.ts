import { createStore, del, get, keys, set } from "idb-keyval";
import type { FileStore } from "../offline/storage/file-store";

const database = createStore("festival-offline", "files");
const otherTabs = new BroadcastChannel("festival-offline");

export const fileStore: FileStore = {
  read: async (name) => (await get<string>(name, database)) ?? null,
  async write(name, text) {
    await set(name, text, database);
    otherTabs.postMessage(name);
  },
  async remove(name) {
    await del(name, database);
    otherTabs.postMessage(name);
  },
  list: async (prefix) => (await keys<string>(database)).filter((name) => name.startsWith(prefix)),
  watch(listener) {
    const onMessage = ({ data }: MessageEvent<string>) => listener(data);
    otherTabs.addEventListener("message", onMessage);
    return () => otherTabs.removeEventListener("message", onMessage);
  },
};
