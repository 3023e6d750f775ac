import { Header } from "../../src/ui/Header";
import { Screen } from "../../src/ui/Screen";

export default function Route() {
  return <Screen header={<Header title="Discover" />} />;
}
