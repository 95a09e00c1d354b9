/** Only a browser has an app to hand the link to. */
export function OpenInApp(_props: { token: string }): null {
  return null;
}
