export { ScheduleScreen as default } from "../../src/screens/schedule/ScheduleScreen";
