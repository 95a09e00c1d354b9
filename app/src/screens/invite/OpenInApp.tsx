/** Only a browser has an app to hand the link to. */
export function OpenInApp(): null {
  return null;
}
