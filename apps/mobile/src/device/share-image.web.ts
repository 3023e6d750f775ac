/** Downloads the JPEG, since few browsers can share a file. */
export async function shareImage(uri: string, title: string): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: `${title}.jpg` }).click();
}
