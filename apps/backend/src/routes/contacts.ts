import {
  getContactStatus,
  removeContactHashes,
  replaceContacts,
  setOwnNumber,
} from "@festival/shared/contract/contacts";
import { type Route, serve } from "../http/route";
import {
  eraseHashes,
  readContactStatus,
  storeContacts,
  storeOwnNumber,
} from "../services/contacts/stored-hashes";

export const contactRoutes: Route[] = [
  serve(getContactStatus, ({ viewer }, { db }) => readContactStatus(db, viewer.userId)),
  serve(replaceContacts, ({ viewer, body }, services) =>
    storeContacts(services, viewer.userId, body.hashes),
  ),
  serve(setOwnNumber, ({ viewer, body }, services) =>
    storeOwnNumber(services, viewer.userId, body.hash),
  ),
  serve(removeContactHashes, ({ viewer }, services) => eraseHashes(services, viewer.userId)),
];
