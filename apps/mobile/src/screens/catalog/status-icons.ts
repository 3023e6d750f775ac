import Bookmark from "lucide-react-native/icons/bookmark";
import Check from "lucide-react-native/icons/check";
import Ticket from "lucide-react-native/icons/ticket";

export const STATUS_ICONS = { going: Ticket, interested: Bookmark, went: Check };
