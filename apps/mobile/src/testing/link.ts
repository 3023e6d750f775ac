import axios, { type AxiosAdapter, type AxiosResponse } from "axios";

/** Stands between the app and the server: it can send, drop or replace each call. */
export type Interference = (
  url: string,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const axiosAdapter =
  (interference: Interference): AxiosAdapter =>
  (config) =>
    interference(config.url!, () => axios.getAdapter("http")(config));
