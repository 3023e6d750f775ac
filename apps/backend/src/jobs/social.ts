import type { Job } from "./job";

export const socialJobs: Job[] = [];
