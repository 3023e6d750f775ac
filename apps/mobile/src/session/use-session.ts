import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { createConnection } from "../api/connection";
import { followNetwork } from "../device/network";
import { serverAddress } from "../device/server-address";
import { tokenVault } from "../device/token-vault";
import { createSession, type Session } from "./session";

function startSession() {
  const usesCookie = Platform.OS === "web";
  const connection = createConnection({ baseUrl: serverAddress(), usesCookie });
  const session = createSession({ connection, storage: AsyncStorage, vault: tokenVault });
  session.start();
  return { connection, session };
}

/** The app's one session, on this device's storage and network. */
export function useSession(): Session {
  const [{ connection, session }] = useState(startSession);
  useEffect(() => followNetwork(connection), [connection]);
  return session;
}
