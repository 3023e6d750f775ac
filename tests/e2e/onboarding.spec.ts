import { getMe } from "../../packages/shared/src/contract/accounts";
import { listSuggestions } from "../../packages/shared/src/contract/friends";
import { capture, expect, expectAccessible, test } from "./fixtures";
