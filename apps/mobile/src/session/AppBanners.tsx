/** What shows above every screen of someone who is signed in. */
export function AppBanners() {
  return null;
}
